import { screen } from '@testing-library/react-native';
import { AppError, DAY_MS } from '../../../src/domain';
import { configuration, createServerError, txTypes, users } from '../../fakes/api';
import { pressButton, typeText } from '../renderApp';
import { addTransaction, openUnit, renderSeededApp } from './serverRecords';

const openStep = async (members, options) => {
  const app = await renderSeededApp(
    (server) =>
      addTransaction(server, {
        txType: txTypes.loadOut,
        values: { gross: 25.7, tare: 13.1 },
        ...members,
      }),
    options,
  );
  await openUnit('TL-10001');
  await pressButton(/^Load out/);
  await screen.findByText('Recorded by');
  return app;
};

const openForm = async (action) => {
  const app = await openStep();
  await pressButton(action);
  return app;
};

const fillCorrection = async () => {
  await typeText('Gross weight', '34.7');
  await typeText('Reason', 'Misread the scale.');
};

const listCorrections = (server) => [...server.transactions.values()][0].corrections ?? [];

test('a correction shows with its reason, and the original stays visible', async () => {
  await openForm('Correct');

  await fillCorrection();
  await pressButton('Save correction');

  expect(await screen.findByText('Corrected by Sam Tremblay')).toBeOnTheScreen();
  expect(screen.getByText(/^Misread the scale/)).toBeOnTheScreen();
  expect(screen.getByText('21.60 t')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Originally 12\.60.t$/)).toBeOnTheScreen();
});

test('the details of a corrected step list the original values', async () => {
  await openStep({ originalValues: { gross: 52.7, tare: 13.1 } });

  expect(screen.getByText('As first recorded')).toBeOnTheScreen();
  expect(screen.getByText('52.70 t')).toBeOnTheScreen();
});

test('a voided transaction stays in the chain, marked with the reason', async () => {
  await openForm('Void');

  await typeText('Reason', 'Wrong truck.');
  await pressButton('Void record');

  expect(await screen.findByRole('button', { name: 'Voided' })).toHaveTextContent(
    /^Load out.*Voided/,
  );
  expect(screen.getByText(/^Wrong truck/)).toBeOnTheScreen();
});

test.each([
  ['no reason', { 'Gross weight': '34.7' }, 'Give a reason.'],
  ['no changed value', { Reason: 'Checked.' }, 'Change at least one value.'],
  ['a negative net', { 'Gross weight': '10', Reason: 'Checked.' }, /^The net is below zero/],
  ['a value past its limit', { 'Gross weight': '90', Reason: 'Checked.' }, 'Enter 80 or less.'],
])('a correction with %s is refused', async (name, texts, expectedError) => {
  const { server } = await openForm('Correct');
  for (const [label, text] of Object.entries(texts)) await typeText(label, text);

  await pressButton('Save correction');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(listCorrections(server)).toEqual([]);
});

test('after a lost response the input stays, and the retry applies the correction once', async () => {
  const { server } = await openForm('Correct');
  await fillCorrection();
  server.beforeResponse = ({ operation }) => {
    if (operation === 'postCorrection') throw new AppError('offline');
  };
  await pressButton('Save correction');
  await screen.findByText('Not saved');

  server.beforeResponse = () => {};
  await pressButton('Save correction');

  await screen.findByText('Record corrected');
  expect(listCorrections(server)).toHaveLength(1);
});

test('closing a form with changes asks first, and discards on confirmation', async () => {
  const { server } = await openForm('Correct');
  await fillCorrection();

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'TL-10001' })).toBeOnTheScreen();
  expect(listCorrections(server)).toEqual([]);
});

test('Correct is not offered without the configuration version of the transaction', async () => {
  await renderSeededApp((server) => {
    addTransaction(server);
    server.publishConfiguration(configuration);
    Object.assign(server.refusals, { getConfigVersion: createServerError(500, 'internalError') });
  });
  await openUnit('TL-10001');

  await pressButton('Weigh');

  expect(await screen.findByRole('button', { name: 'Void' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Correct' })).not.toBeOnTheScreen();
});

describe('who is offered a correction', () => {
  const asOperator = { user: users.operator };
  const earlierDay = new Date(Date.now() - 2 * DAY_MS).toISOString();
  const project = { ...configuration.project, allowCorrections: false };

  test.each([
    ['an operator who is not the author', {}, asOperator],
    [
      'the author on a later day',
      { userId: users.operator.id, capturedAt: earlierDay },
      asOperator,
    ],
    ['a supervisor of a project without corrections', {}, { changes: { project } }],
    ['a supervisor, once the transaction is voided', { isVoided: true }, {}],
  ])('not %s', async (name, members, options) => {
    await openStep(members, options);

    expect(screen.queryByRole('button', { name: /^(Correct|Void)$/ })).not.toBeOnTheScreen();
  });
});
