import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listDrafts, saveDraft, saveWorkingCopy, takeRecoveredDrafts } from '@/storage/drafts';
import {
  enterText,
  getButton,
  pressButton,
  signInWithComposerServices,
} from '@/testing/composerHarness';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { restartApp, TEST_ACCOUNT } from '@/testing/testAccount';

import { DraftRow } from './DraftRow';
import { ComposerScreen } from '../ComposerScreen';
import { createDraft } from '../editor/draftModel';

jest.mock('expo-router', () => ({
  router: { canGoBack: () => true, back: jest.fn() },
  useIsFocused: () => true,
  useNavigation: jest.fn(),
}));
// Its CommonJS build, which Jest loads, lacks the worklet markers and logs an error.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');

const { did } = TEST_ACCOUNT;

let services;

beforeEach(async () => {
  router.back.mockClear();
  ({ services } = await signInWithComposerServices());
});

async function openComposer(draftId) {
  renderWithAccount(<ComposerScreen draftId={draftId} />, services);
  await screen.findByText('Anyone can reply');
}

async function closeComposer(buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(router.back).toHaveBeenCalled());
  await screen.unmountAsync();
}

function listDraftTexts(accountDid = did) {
  return listDrafts(accountDid).map(({ posts }) => posts[0].text);
}

it('keeps line breaks, a copy of the image and its alt text across a restart', async () => {
  await openComposer();
  await enterText('one\n\ntwo');
  await pressButton('Add images');
  await pressButton('Add alt text for image 1');
  await enterText('A ridge', 'Description');
  await pressButton('Done');

  await closeComposer('Save draft');
  await restartApp();

  const [fileName] = await services.draftFiles.listFileNames();
  expect(listDrafts(did)).toMatchObject([
    { posts: [{ text: 'one\n\ntwo', media: [{ fileName, alt: 'A ridge' }] }] },
  ]);
});

it('recovers the text when the app is killed while typing', async () => {
  await openComposer();
  await enterText('Half a thou');

  await restartApp();

  expect(listDraftTexts()).toEqual(['Half a thou']);
});

it('reports a recovered draft only once', async () => {
  const draft = createDraft(did, { text: 'Half a thou' });
  saveWorkingCopy(draft);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`${did}/draftWorkingCopies`)).not.toBeNull(),
  );

  await restartApp();

  expect(takeRecoveredDrafts(did)).toEqual([draft]);
  expect(takeRecoveredDrafts(did)).toEqual([]);
  expect(listDrafts(did)).toEqual([draft]);
});

it('saves the text when the screen is removed without a confirmation', async () => {
  await openComposer();
  await enterText('Interrupted');

  await screen.unmountAsync();

  expect(listDraftTexts()).toEqual(['Interrupted']);
});

it('keeps the saved version, and no new file, when changes are discarded', async () => {
  const draft = createDraft(did, { text: 'Saved' });
  await saveDraft(draft);
  await openComposer(draft.id);
  await enterText('Changed');
  await pressButton('Add images');

  await pressButton('Close');
  await closeComposer('Discard changes');
  await restartApp();

  expect(listDraftTexts()).toEqual(['Saved']);
  expect(await services.draftFiles.listFileNames()).toEqual([]);
});

it('offers to delete a saved draft that has been emptied', async () => {
  const draft = createDraft(did, { text: 'Saved' });
  await saveDraft(draft);
  await openComposer(draft.id);
  await enterText('');

  await pressButton('Close');
  await closeComposer('Delete draft');

  expect(listDraftTexts()).toEqual([]);
});

it('stays open when the device cannot store the draft', async () => {
  await openComposer();
  await enterText('Precious');
  const error = new Error('Disk full');
  AsyncStorage.setItem.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await pressButton('Save draft');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(router.back).not.toHaveBeenCalled();
});

it("lists each account's own drafts, newest first", async () => {
  await saveDraft(createDraft(did, { text: 'Older' }));
  await saveDraft(createDraft('did:plc:other', { text: 'Other' }));
  await saveDraft(createDraft(did, { text: 'Newer' }));

  expect(listDraftTexts()).toEqual(['Newer', 'Older']);
  expect(listDraftTexts('did:plc:other')).toEqual(['Other']);
});

it('loses only the corrupt draft', async () => {
  await saveDraft(createDraft(did, { text: 'Intact' }));
  await saveDraft({ ...createDraft(did), posts: null });

  await restartApp();

  expect(listDraftTexts()).toEqual(['Intact']);
});

describe('a draft deleted by its accessibility action', () => {
  beforeEach(async () => {
    await openComposer();
    await enterText('Older');
    await pressButton('Add images');
    await closeComposer('Save draft');
    await saveDraft(createDraft(did, { text: 'Newer' }));
    jest.useFakeTimers();
    renderWithAccount(<DraftRow draft={listDrafts(did)[1]} />, services);
    fireEvent(getButton('Older, just now, 1 image'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
  });

  afterEach(() => jest.useRealTimers());

  it('is gone, together with its file', async () => {
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(listDraftTexts()).toEqual(['Newer']);
    expect(await services.draftFiles.listFileNames()).toEqual([]);
  });

  it('returns to its index with its file on Undo', async () => {
    fireEvent.press(screen.getByText('Undo'));
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(listDraftTexts()).toEqual(['Newer', 'Older']);
    expect(await services.draftFiles.listFileNames()).toHaveLength(1);
  });
});
