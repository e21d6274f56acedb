import { splitDraft } from '../outgoingMessages';

const image = { kind: 'image' };
const voiceNote = { kind: 'voice' };

test("the text is the last image's caption", () => {
  expect(splitDraft({ text: ' Two options ', attachments: [image, image] })).toEqual([
    { text: null, attachment: image },
    { text: 'Two options', attachment: image },
  ]);
});

test('the text follows a voice note as its own message', () => {
  expect(splitDraft({ text: 'Listen', attachments: [voiceNote] })).toEqual([
    { text: null, attachment: voiceNote },
    { text: 'Listen' },
  ]);
});

test('invisible marks alone give no message', () => {
  expect(splitDraft({ text: ' \u200F', attachments: [] })).toEqual([]);
});
