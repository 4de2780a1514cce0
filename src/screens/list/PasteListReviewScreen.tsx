import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupGap } from '../../components/Divider';
import { Header } from '../../components/Header';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { ListSkeleton } from '../../components/Skeleton';
import { VirtualList } from '../../components/VirtualList';
import { useDeliveryPincode } from '../../context/DeliveryPincodeContext';
import { useListMatch } from '../../hooks/useListMatch';
import type { RouteProps } from '../../navigation/types';
import { LineOptions } from './LineOptions';
import { OFFER_IMAGE_SIZE } from './OfferSummary';
import { ReviewFooter } from './ReviewFooter';
import { createReviewLine, sortForReview, type LineEdit } from './reviewLines';
import { ReviewRow } from './ReviewRow';
import { ReviewSummary } from './ReviewSummary';

export function PasteListReviewScreen({ route }: RouteProps<'PasteListReview'>): ReactElement {
  const { t } = useTranslation('list');
  const { pincode } = useDeliveryPincode();
  const query = useListMatch(route.params.text, pincode);
  const [edits, setEdits] = useState<Record<number, LineEdit>>({});
  // The index outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ isOpen: false, index: 0 });

  const lines = query.data?.map((source, index) => createReviewLine(source, index, edits[index]));
  const sheetLine = lines?.[sheet.index];
  const closeSheet = () => setSheet((current) => ({ ...current, isOpen: false }));

  function editLine(index: number, edit: LineEdit): void {
    setEdits((current) => ({ ...current, [index]: { ...current[index], ...edit } }));
  }

  return (
    <Screen
      header={<Header title={t('review.title')} bottom={lines && <ReviewSummary lines={lines} />} />}
      footer={lines && <ReviewFooter lines={lines} hasEdits={Object.keys(edits).length > 0} />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={{ ...query, data: lines }} skeleton={<ListSkeleton imageSize={OFFER_IMAGE_SIZE} />}>
        {(reviewLines) => (
          <VirtualList
            data={sortForReview(reviewLines)}
            keyExtractor={({ index }) => String(index)}
            renderItem={({ item }) => (
              <ReviewRow
                line={item}
                onEdit={(edit) => editLine(item.index, edit)}
                onOpenOptions={() => setSheet({ isOpen: true, index: item.index })}
              />
            )}
            ListHeaderComponent={GroupGap}
            ItemSeparatorComponent={GroupGap}
            ListFooterComponent={GroupGap}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {sheetLine && (
        <Sheet
          isOpen={sheet.isOpen}
          onClose={closeSheet}
          title={t('options.title')}
          subtitle={t('line.quoted', { text: sheetLine.source.text })}
          isFullBleed
        >
          <LineOptions
            line={sheetLine}
            onChoose={(edit) => {
              editLine(sheet.index, edit);
              closeSheet();
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
