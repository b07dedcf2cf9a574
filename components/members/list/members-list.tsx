import { type ReactElement, useRef } from 'react';
import type { FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/display/empty-state';
import { List } from '@/components/ui/screens/list';
import type { MemberList } from '@/hooks/use-member-list';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { Ticks } from '@/hooks/use-ticks';
import type { ListedMember } from '@/services/members/member-list.service';
import { type LetterHeading, underLetters } from '@/utils/member-list';

import { FoundElsewhere } from './found-elsewhere';
import { LetterButton, LetterSheet } from './letters';
import { ListControls } from './list-controls';
import { MemberRow } from './member-row';

// A shorter list is quicker to scroll than to jump in.
const LETTERS_FROM = 25;

type Item = ListedMember | LetterHeading;
type Props = { list: MemberList; ticks: Ticks | null; onSelect: () => void; onAdd: () => void };

const isHeading = (item: Item): item is LetterHeading => 'letter' in item;

export function MembersList({ list, ticks, onSelect, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const listRef = useRef<FlashListRef<Item>>(null);
  const { shown, times, choices } = list;
  const { shelf, sort, groupId } = choices;
  const isSearching = choices.search.trim() !== '';
  const hasLetters = sort === 'name' && !isSearching && shown.length >= LETTERS_FROM;
  const items: Item[] = hasLetters ? underLetters(shown) : shown;

  function chooseLetter(): void {
    const jumpTo = (letter: string): void => {
      const index = items.findIndex((item) => isHeading(item) && item.letter === letter);
      void listRef.current?.scrollToIndex({ index, animated: false });
    };
    const letters = items.filter(isHeading).map(({ letter }) => letter);
    open(<LetterSheet letters={letters} onPick={jumpTo} />);
  }

  const firstAction = {
    label: t(shelf === 'customFronts' ? 'members.addCustomFront' : 'members.createFirst'),
    onPress: onAdd,
  };
  const empty = groupId ? (
    <EmptyState
      icon="folder-outline"
      message={t('memberList.noneInFilter')}
      action={{
        label: t('memberList.showEveryone'),
        onPress: () => list.choose({ groupId: null }),
      }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      message={t(`members.empty.${shelf}`)}
      action={shelf === 'archived' ? undefined : firstAction}
    />
  );

  return (
    <List
      ref={listRef}
      query={list.query}
      data={items}
      keyExtractor={(item) => (isHeading(item) ? `letter:${item.letter}` : item.id)}
      getItemType={(item) => (isHeading(item) ? 'letter' : 'member')}
      renderItem={({ item }) =>
        isHeading(item) ? (
          <LetterButton letter={item.letter} onPress={chooseLetter} />
        ) : (
          <MemberRow member={item} sort={sort} time={times[item.id]} ticks={ticks} />
        )
      }
      header={
        <ListControls
          list={list}
          ticks={ticks}
          onSelect={onSelect}
          onJump={hasLetters ? chooseLetter : null}
        />
      }
      empty={isSearching ? null : empty}
      ListFooterComponent={isSearching ? <FoundElsewhere list={list} /> : null}
    />
  );
}
