import { unregisterDevice } from '../alerts/deviceRegistration';
import { createDocumentLoader } from '../firebase/documents';
import { applyRequestTimeout } from '../firebase/requestTimeout';
import { deleteAttachmentFiles } from '../outbox/attachments';
import { createDelivery } from '../outbox/createDelivery';
import { createOutbox } from '../outbox/createOutbox';
import { OUTBOX_HANDLERS } from '../outbox/handlers';
import { openStorageArea } from '../storage/openStorageArea';
import { persistQueries } from '../storage/persistQueries';
import { getAccountKeyPrefix } from '../storage/storageKeys';
import { createQueryClient } from './createQueryClient';
import { endSession } from './subscribeToSession';

const AREA_NAMES = ['query', 'outbox', 'draft', 'state'];
const HAD_PRO_KEY = 'hadPro';
const SIGN_OUT_TASK_TIMEOUT_MS = 4000;

/** Opens everything that the phone keeps for the account `uid`. Nothing in it is shared with another. */
export async function openAccount({ services, uid, isPro }) {
  const areas = await Promise.all(
    AREA_NAMES.map((name) => openStorageArea(services.storage, getAccountKeyPrefix(uid, name))),
  );
  const [queryArea, outboxArea, draftArea, stateArea] = areas;
  const queryClient = createQueryClient();
  const signOutTasks = new Set([() => unregisterDevice({ services, uid, stateArea })]);

  /** Refreshes every result after an upgrade. After a lapse it drops them, since any may be gated. */
  function setEntitlement(hasProNow) {
    const hadPro = stateArea.readValue(HAD_PRO_KEY);
    if (hadPro === hasProNow) return;

    if (hasProNow) {
      queryClient.invalidateQueries();
    } else {
      queryArea.removeValues(queryArea.getKeys());
      queryClient.resetQueries();
    }
    stateArea.writeValue(HAD_PRO_KEY, hasProNow);
  }

  setEntitlement(isPro);
  const stopPersistingQueries = persistQueries(queryClient, queryArea);
  const outbox = createOutbox({
    area: outboxArea,
    handlers: OUTBOX_HANDLERS,
    ...createDelivery({ services, uid, queryClient, handlers: OUTBOX_HANDLERS }),
  });

  function closeAccount() {
    outbox.stopOutbox();
    stopPersistingQueries();
    queryClient.clear();
  }

  /** `task` runs at sign-out while the member is still authenticated. Returns its remover. */
  function addSignOutTask(task) {
    signOutTasks.add(task);
    return () => signOutTasks.delete(task);
  }

  /** Signs out and deletes the account's cache, drafts, unsent items and their files. */
  async function signOutAccount() {
    outbox.stopOutbox();
    await Promise.allSettled(
      [...signOutTasks].map(async (task) =>
        applyRequestTimeout(Promise.resolve(task()), SIGN_OUT_TASK_TIMEOUT_MS),
      ),
    );

    const drafts = draftArea.getKeys().map(draftArea.readValue);
    const attachments = [...drafts, ...outbox.store.getState().items].flatMap(
      (entry) => entry?.attachments ?? [],
    );
    deleteAttachmentFiles(services.device.attachmentFiles, attachments);
    await Promise.all(areas.map((area) => area.destroyArea()));
    await endSession(services.firebase);
  }

  return {
    uid,
    queryClient,
    outbox,
    draftArea,
    stateArea,
    profileLoader: createDocumentLoader(services.firebase.firestore, 'profiles'),
    setEntitlement,
    addSignOutTask,
    signOutAccount,
    closeAccount,
  };
}
