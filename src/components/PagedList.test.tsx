import { useInfiniteQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { cursorPagingOptions, flattenPages } from '@/api/paging';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { PagedList } from './PagedList';
import { Text } from './Text';

function WordList({ fetchPage }) {
  const query = useInfiniteQuery({
    queryKey: ['words'],
    queryFn: fetchPage,
    ...cursorPagingOptions,
  });
  return (
    <PagedList
      query={query}
      items={flattenPages(query.data?.pages, String)}
      keyExtractor={String}
      renderItem={(word) => <Text>{word}</Text>}
      skeleton={null}
      emptyState={<Text>No words</Text>}
    />
  );
}

async function renderWordList(fetchPage) {
  const { services } = await signInTestAccount();
  renderWithAccount(<WordList fetchPage={fetchPage} />, services);
}

it('continues past an empty page that has a cursor', async () => {
  await renderWordList(
    jest
      .fn()
      .mockResolvedValueOnce({ items: [], cursor: 'next' })
      .mockResolvedValue({ items: ['atlas'] }),
  );

  expect(await screen.findByText("That's everything")).toBeOnTheScreen();
});

it('stops at a repeated cursor', async () => {
  const fetchPage = jest.fn().mockResolvedValue({ items: [], cursor: 'same' });

  await renderWordList(fetchPage);

  expect(await screen.findByText('No words')).toBeOnTheScreen();
  expect(fetchPage).toHaveBeenCalledTimes(2);
});

it('offers to try again after a failure', async () => {
  await renderWordList(jest.fn().mockRejectedValue(new Error('ECONNRESET')));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('does not show the technical message of a failure', async () => {
  await renderWordList(jest.fn().mockRejectedValue(new Error('ECONNRESET')));

  await screen.findByRole('button', { name: 'Try again' });

  expect(screen.queryByText(/ECONNRESET/)).toBeNull();
});
