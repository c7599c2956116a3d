import { expect, test, vi } from 'vitest';
import { newReplyToken } from '../addressing';
import { createStandInInbox, createStandInMailer } from '../standIn';
import { outgoing } from './samples';

test('the mailer keeps what it accepts, and refuses what the real one would', async () => {
  const mailer = createStandInMailer();
  expect(await mailer.send(outgoing)).toEqual({ outcome: 'accepted' });
  expect(await mailer.send({ ...outgoing, text: '  ' })).toMatchObject({ outcome: 'permanent' });
  expect(mailer.sent).toEqual([outgoing]);
});

test('a played reply arrives as real mail does', async () => {
  const inbox = createStandInInbox();
  const onMail = vi.fn(async (_mail) => true);
  inbox.start({ onMail, onProblem: vi.fn() });
  const replyToken = newReplyToken();
  const reply = { from: 'zoe@example.com', subject: 'Re: Hi', text: 'Yes', replyToken, inReplyTo: 'm1@x' };
  expect(await inbox.playReply(reply)).toBe(true);
  expect(onMail.mock.calls).toMatchObject([
    [{ reply: 'Yes', replyTokens: [replyToken], references: ['m1@x'] }],
  ]);
});
