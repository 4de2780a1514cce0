import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList, type ListRenderItemInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { Divider } from '../../../components/Divider';
import { InvalidFieldsContext } from '../../../components/form/Field';
import { useInvalidFields } from '../../../components/form/useInvalidFields';
import { SectionLabel } from '../../../components/SectionLabel';
import { VirtualList } from '../../../components/VirtualList';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { isLongList } from './isLongList';
import { LineHeader, type LineSummary } from './LineHeader';
import type { LineAccordion } from './useLineAccordion';
import { useLineLayout } from './useLineLayout';

interface LineFormListProps<Line> {
  lines: Line[];
  accordion: LineAccordion;
  getSummary: (line: Line, index: number) => LineSummary;
  /** Called for the expanded line only. */
  renderFields: (line: Line, index: number) => ReactNode;
  /** The form's content above the lines. */
  header: ReactNode;
  /** The form's content below the lines. */
  footer: ReactNode;
  /** Labels the button that scrolls past a long list to `footer`. */
  skipLabel: string;
}

/** The enclosing form as a virtualised list of collapsible lines. A failed submit reveals its first invalid field. */
export function LineFormList<Line>(props: LineFormListProps<Line>): ReactElement {
  const { lines, accordion, getSummary, renderFields, header, footer, skipLabel } = props;
  const { expandedIndex, isExpandedByUser } = accordion;
  const { t } = useTranslation('rfqs');
  const { submitCount, isSubmitting } = useFormikContext();
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();
  const layout = useLineLayout(expandedIndex);
  const listRef = useRef<FlatList<Line>>(null);
  const headerRef = useRef<View>(null);
  const footerRef = useRef<View>(null);
  const headerFields = useInvalidFields(headerRef);
  const footerFields = useInvalidFields(footerRef);

  function scrollTo(offset: number): void {
    listRef.current?.scrollToOffset({ offset: Math.max(0, offset), animated: !isMotionReduced });
  }

  async function findFirstInvalidOffset(): Promise<number | undefined> {
    if (headerFields.views.size > 0) return (await headerFields.measureFirstTop()) - spacing.lg;
    if (expandedIndex !== null && accordion.isLineInvalid(expandedIndex)) return layout.getOffset(expandedIndex);
    if (footerFields.views.size === 0) return undefined;
    return layout.getOffset(lines.length) + (await footerFields.measureFirstTop()) - spacing.lg;
  }

  const revealInvalidField = useEffectEvent(async () => {
    // On a small phone the keyboard would cover the lower fields of a line.
    const [offset] = await Promise.all([findFirstInvalidOffset(), KeyboardController.dismiss()]);
    if (offset !== undefined) scrollTo(offset);
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) void revealInvalidField();
  }, [submitCount, isSubmitting]);

  // Collapsing the previous line can move the expanded one out of view.
  const revealLine = useEffectEvent((index: number) => scrollTo(layout.getOffset(index)));
  useEffect(() => {
    if (isExpandedByUser && expandedIndex !== null) revealLine(expandedIndex);
  }, [expandedIndex, isExpandedByUser]);

  function renderLine({ item: line, index }: ListRenderItemInfo<Line>): ReactElement {
    const isExpanded = index === expandedIndex;
    return (
      <View onLayout={(event) => isExpanded && layout.onExpandedLayout(event)} style={styles.line}>
        <LineHeader
          {...getSummary(line, index)}
          index={index}
          height={layout.collapsedHeight - sizes.border}
          isExpanded={isExpanded}
          isInvalid={accordion.isLineInvalid(index)}
          onExpand={accordion.expandLine}
        />
        {isExpanded && <View style={styles.fields}>{renderFields(line, index)}</View>}
      </View>
    );
  }

  const skipAction = { label: skipLabel, onPress: () => scrollTo(layout.getOffset(lines.length - 1)) };

  return (
    <VirtualList
      ref={listRef}
      data={lines}
      keyExtractor={(_line, index) => String(index)}
      renderItem={renderLine}
      getItemLayout={layout.getItemLayout}
      ListHeaderComponent={
        <View ref={headerRef} onLayout={layout.onHeaderLayout}>
          <InvalidFieldsContext value={headerFields.views}>{header}</InvalidFieldsContext>
          <SectionLabel
            title={t('itemCount', { count: lines.length })}
            action={isLongList(lines.length) ? skipAction : undefined}
          />
          <Divider />
        </View>
      }
      ListFooterComponent={
        <View ref={footerRef} collapsable={false} style={{ paddingBottom: bottomInset + spacing.lg }}>
          <InvalidFieldsContext value={footerFields.views}>{footer}</InvalidFieldsContext>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { backgroundColor: colors.surface, borderBottomWidth: sizes.border, borderBottomColor: colors.hairline },
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
