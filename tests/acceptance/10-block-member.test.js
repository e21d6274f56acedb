import { screen } from '@testing-library/react-native';

import {
  createPost,
  createSpace,
  expectRefusal,
  pressControl,
  renderApp,
  waitForDocument,
} from '../support/app';
import { createProMembers, openDirectChat, sendMessage } from '../support/server/chat';
import { createComment } from '../support/server/comments';
import { confirmBlock } from '../support/screens/safety';

test("blocking B hides B's posts and comments, and makes the direct chat read-only", async () => {
  const [member, memberB, otherMember] = await createProMembers(3);
  const { id: spaceId } = await createSpace();
  const otherPost = await createPost({ authorId: otherMember.uid, spaceId });
  const postByB = await createPost({ authorId: memberB.uid, spaceId });
  const otherComment = await createComment(otherPost, { authorId: otherMember.uid });
  const commentByB = await createComment(otherPost, { authorId: memberB.uid });
  const conversationId = await openDirectChat(member, memberB);
  await sendMessage(memberB, conversationId, 'A message from B');
  await sendMessage(member, conversationId, 'My own message');

  const app = await renderApp({ member, route: ['Space', { spaceId }] });
  await screen.findByText(postByB.title);
  app.navigateTo('PostDetail', { postId: otherPost.id });
  await screen.findByText(commentByB.body);

  await pressControl(app.t('comments.menu', { name: memberB.displayName }));
  await confirmBlock(app, memberB);

  expect(screen.queryByText(commentByB.body)).toBeNull();
  expect(screen.getByText(otherComment.body)).toBeVisible();

  app.goBack();
  expect(await screen.findByText(otherPost.title)).toBeVisible();
  expect(screen.queryByText(postByB.title, { includeHiddenElements: true })).toBeNull();

  app.navigateTo('Conversation', { conversationId });
  await screen.findByText('My own message');
  expect(screen.getByText(app.t('chat.readOnlyBlocked'))).toBeVisible();
  expect(screen.queryByText('A message from B')).toBeNull();
  expect(screen.queryByLabelText(app.t('chat.messageLabel'))).toBeNull();

  await waitForDocument(`blocks/${member.uid}_${memberB.uid}`);
  await expectRefusal(sendMessage(memberB, conversationId, 'Still there?'), 'blocked');
  await expectRefusal(sendMessage(member, conversationId, 'Go away'), 'blocked');
});
