import { conversationDeletionJob } from './conversationDeletionJob.js';

export { addGroupMembers } from './addGroupMembers.js';
export { createChatMessage } from './createChatMessage.js';
export { createGroupConversation } from './createGroupConversation.js';
export { deleteChatMessage } from './deleteChatMessage.js';
export { handleChatMessageWrite } from './handleChatMessageWrite.js';
export { leaveGroup } from './leaveGroup.js';
export { markConversationRead } from './markConversationRead.js';
export { openDirectConversation } from './openDirectConversation.js';
export { setConversationMuted } from './setConversationMuted.js';

export const deleteConversationPage = conversationDeletionJob.trigger;
