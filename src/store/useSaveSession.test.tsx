import {screen} from '@testing-library/react-native';
import {mockAndroidBackButton} from '@test/androidBackButton';
import {buildCustomer} from '@test/builders';
import {
  doublePressButton,
  enterText,
  openCustomer,
  press,
  pressButton,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

const FORMS = [
  {
    collection: 'tips',
    async fillForm() {
      await pressButton('Add tip');
      await enterText('Amount', '5');
    },
  },
  {
    collection: 'complaints',
    async fillForm() {
      await pressButton('Add complaint');
      await press('radio', 'Wet');
      await enterText('What happened', 'Soaked');
    },
  },
  {
    collection: 'vacations',
    async fillForm() {
      await press('switch', 'Vacation');
      await pressButton('1 week');
    },
  },
];

async function openDetail() {
  const app = await renderApp({customers: [buildCustomer()]});
  await openCustomer('1 Maple Avenue');
  return app;
}

async function openChangedTipForm() {
  const app = await openDetail();
  await pressButton('Add tip');
  await enterText('Amount', '2,5');
  return app;
}

const queryPrompt = () => screen.queryByText('Discard your changes?');
const queryDetailHeading = () =>
  screen.queryByRole('heading', {name: '1 Maple Avenue'});

describe.each(FORMS)('the form for $collection', ({collection, fillForm}) => {
  test('saves and closes once on a double tap', async () => {
    const app = await openDetail();
    await fillForm();

    await doublePressButton('Save');

    expect((await app.repository.loadCollections())[collection]).toHaveLength(
      1,
    );
    expect(queryDetailHeading()).toBeVisible();
  });

  test('asks before discarding changes', async () => {
    await openDetail();
    await fillForm();

    await pressButton('Back');

    expect(queryPrompt()).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a prompt', async () => {
    await openDetail();
    await pressButton('Add tip');

    await pressButton('Back');

    expect(queryDetailHeading()).toBeVisible();
  });

  test('"Keep editing" keeps what was typed', async () => {
    await openChangedTipForm();
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(queryPrompt()).toBeNull();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2,5');
  });

  test('"Discard" closes the form without saving', async () => {
    await openChangedTipForm();
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText('No tips yet.')).toBeVisible();
  });

  test('a double tap on "Discard" closes only the form', async () => {
    await openChangedTipForm();
    await pressButton('Back');

    await doublePressButton('Discard');

    expect(queryDetailHeading()).toBeVisible();
  });
});

describe('a failed write', () => {
  async function failSave() {
    const app = await openChangedTipForm();
    app.storage.failsWrites = true;
    await pressButton('Save');
    return app;
  }

  test('keeps the form and what was typed', async () => {
    await failSave();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2,5');
  });

  test('saves one record on the next attempt', async () => {
    const app = await failSave();
    app.storage.failsWrites = false;

    await pressButton('Save');

    expect(screen.getByLabelText('Total 2.50')).toBeVisible();
  });

  test('still asks before discarding', async () => {
    await failSave();

    await pressButton('Back');

    expect(queryPrompt()).toBeOnTheScreen();
  });
});

describe('Android’s back button', () => {
  let backButton;

  beforeEach(() => {
    backButton = mockAndroidBackButton();
  });

  afterEach(() => backButton.restore());

  test('asks before discarding changes', async () => {
    await openChangedTipForm();

    await backButton.press();

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('closes the prompt and keeps the form', async () => {
    await openChangedTipForm();
    await backButton.press();

    await backButton.press();

    expect(queryPrompt()).toBeNull();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2,5');
  });

  test('closes a sheet instead of its screen', async () => {
    await openDetail();
    await pressButton('Delete customer');

    await backButton.press();

    expect(screen.queryByText('Delete this customer?')).toBeNull();
    expect(queryDetailHeading()).toBeVisible();
  });
});
