import { expect, test } from 'vitest';
import { allowedActions } from '../src/moves';
import { orderMoves } from '../src/order-moves';

const online = {
  isByCard: true,
  isTransferMissing: false,
  isAnswerOverdue: false,
  hasOpenProblem: false,
};
const missingTransfer = { ...online, isByCard: false, isTransferMissing: true };

function actionsOfEachParty(order) {
  return ['buyer', 'seller', 'moderator'].map((party) => allowedActions(orderMoves, order, party));
}

test.each([
  ['awaiting_payment', ['pay', 'cancel'], [], []],
  ['paid', [], ['accept', 'reject'], []],
  ['accepted', ['report-problem'], ['ship', 'cancel'], ['cancel']],
  ['shipped', ['deliver', 'report-problem'], [], []],
  ['delivered', [], [], []],
  ['cancelled', [], [], []],
  ['rejected', [], [], []],
])(
  'an online order that is %s lets the buyer %j, the seller %j and a moderator %j',
  (status, ...expected) => {
    expect(actionsOfEachParty({ ...online, status })).toEqual(expected);
  },
);

test.each([
  ['awaiting_payment', ['report-problem', 'cancel'], ['confirm-transfer'], ['confirm-transfer']],
  ['cancelled', ['report-problem'], ['record-late-transfer'], ['record-late-transfer']],
])(
  'an unconfirmed transfer that is %s lets the buyer %j, the seller %j and a moderator %j',
  (status, ...expected) => {
    expect(actionsOfEachParty({ ...missingTransfer, status })).toEqual(expected);
  },
);

test('the buyer may cancel a paid order once the seller’s answer is overdue', () => {
  expect(
    allowedActions(orderMoves, { ...online, status: 'paid', isAnswerOverdue: true }, 'buyer'),
  ).toEqual(['cancel']);
});

test('an open problem lets a moderator close it or cancel a shipped order', () => {
  expect(
    allowedActions(orderMoves, { ...online, status: 'shipped', hasOpenProblem: true }, 'moderator'),
  ).toEqual(['close-problem', 'cancel']);
});
