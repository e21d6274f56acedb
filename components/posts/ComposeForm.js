import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { getImages } from '../../functions/shared/images';
import { POST_BODY_MAX_LENGTH, POST_TITLE_MAX_LENGTH } from '../../functions/shared/limits';
import { POST_KINDS } from '../../functions/shared/posts';
import { useComposer } from '../../hooks/posts/useComposer';
import { getDraftLanguage, hasDraftContent, hasFixedImages } from '../../services/posts/postDrafts';
import AttachmentGrid from '../images/AttachmentGrid';
import Button from '../ui/Button';
import Card from '../ui/Card';
import DraftStatus from '../ui/DraftStatus';
import Field from '../ui/Field';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import SegmentedControl from '../ui/SegmentedControl';
import Text from '../ui/Text';
import FeedbackTopicField from './FeedbackTopicField';
import LanguageField from './LanguageField';
import PostMosaic from './PostMosaic';
import SpaceField from './SpaceField';

const BODY_MIN_HEIGHT = 132;

function FixedImages({ post }) {
  const { t } = useTranslation();
  const images = getImages(post);

  return (
    <>
      {images.length > 0 && (
        <Card>
          <PostMosaic images={images} />
        </Card>
      )}
      <Text variant="caption" color="muted">
        {t(`posts.compose.fixedImages.${post.kind}`)}
      </Text>
    </>
  );
}

/** Writes a new post, or edits `post`, whose space and kind stay as they are. */
export default function ComposeForm({ title, spaces, spaceId, post }) {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const scrollRef = useRef(null);
  const titleInputRef = useRef(null);
  const bodyInputRef = useRef(null);
  const composer = useComposer({ spaces, spaceId, post, onInvalid: revealField });
  const { draft, errors, updateDraft } = composer;
  const [isPreparingImages, setIsPreparingImages] = useState(false);

  // ScrollContent keeps the focused input in view.
  function revealField(fieldName) {
    if (fieldName === 'title') return titleInputRef.current.focus();
    if (fieldName === 'body') return bodyInputRef.current.focus();

    Keyboard.dismiss();
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  function getErrorMessage(fieldName, maxLength) {
    return errors[fieldName] && t(`posts.compose.errors.${fieldName}.${errors[fieldName]}`, { maxLength });
  }

  const submitButton = (
    <Button
      isCompact
      label={post ? t('common.save') : t('posts.compose.submit')}
      disabled={isPreparingImages}
      isLoading={composer.isSubmitting}
      onPress={composer.submitDraft}
    />
  );

  return (
    <Screen isModal title={title} actions={submitButton}>
      <ScrollContent ref={scrollRef}>
        {!post && (
          <>
            <SegmentedControl
              segments={POST_KINDS.map((kind) => ({ value: kind, label: t(`posts.kinds.${kind}`) }))}
              value={draft.kind}
              onChange={(kind) => updateDraft({ kind })}
            />
            <SpaceField
              spaces={spaces}
              space={composer.space}
              error={getErrorMessage('space')}
              onChange={(nextSpaceId) => updateDraft({ spaceId: nextSpaceId })}
            />
          </>
        )}
        {post && hasFixedImages(post) ? (
          <FixedImages post={post} />
        ) : (
          <AttachmentGrid
            attachments={draft.attachments}
            onChange={(attachments) => updateDraft({ attachments })}
            onPreparingChange={setIsPreparingImages}
          />
        )}
        <Field
          ref={titleInputRef}
          isLabelHidden
          multiline
          variant="heading"
          submitBehavior="submit"
          returnKeyType="next"
          onSubmitEditing={() => bodyInputRef.current.focus()}
          label={t('posts.compose.title')}
          placeholder={t(`posts.compose.titlePlaceholders.${draft.kind}`)}
          value={draft.title}
          characterLimit={POST_TITLE_MAX_LENGTH}
          error={getErrorMessage('title', POST_TITLE_MAX_LENGTH)}
          onChangeText={(text) => updateDraft({ title: text.replace(/[\r\n]+/g, ' ') })}
        />
        <Field
          ref={bodyInputRef}
          isLabelHidden
          multiline
          label={t('posts.compose.body')}
          placeholder={t(`posts.compose.bodyPlaceholders.${draft.kind}`)}
          value={draft.body}
          minHeight={BODY_MIN_HEIGHT}
          characterLimit={POST_BODY_MAX_LENGTH}
          error={getErrorMessage('body', POST_BODY_MAX_LENGTH)}
          onChangeText={(body) => updateDraft({ body })}
        />
        {draft.kind === 'work' && (
          <FeedbackTopicField
            topics={draft.feedbackTopics}
            onChange={(feedbackTopics) => updateDraft({ feedbackTopics })}
          />
        )}
        <LanguageField lang={getDraftLanguage(draft, locale)} onChange={(lang) => updateDraft({ lang })} />
        {composer.saveStatus !== 'empty' && hasDraftContent(draft) && (
          <Row isSpread isWrapping>
            <DraftStatus saveStatus={composer.saveStatus} />
            <Button variant="link" label={t('posts.compose.discard')} onPress={composer.discardDraft} />
          </Row>
        )}
      </ScrollContent>
    </Screen>
  );
}
