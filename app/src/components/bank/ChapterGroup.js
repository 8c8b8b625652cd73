import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocalizedName } from '../../hooks/useLocalizedName';
import { sizes, spacing, useIsLargeText } from '../../styles';
import { Divider, Icon, Text, Touchable } from '../ui';
import { ChapterRow } from './ChapterRow';

const chevronSize = 22;

/** A top-level SyllabusNode that expands to its children. */
export function ChapterGroup({ node, isInitiallyExpanded, onPractise }) {
  const { t } = useTranslation('bank');
  const isLargeText = useIsLargeText();
  const localizeName = useLocalizedName();
  const [isToggledOpen, setIsToggledOpen] = useState(undefined);
  const isExpanded = isToggledOpen ?? isInitiallyExpanded;
  const title = localizeName(node.chapter.name);
  const counts = `${node.doneCount}/${node.totalCount}`;

  const rows = node.children.map((child) => ({ child, title: localizeName(child.chapter.name) }));
  // Questions filed directly under the group belong to no child row.
  const childQuestionCount = node.children.reduce((sum, child) => sum + child.totalCount, 0);
  if (node.totalCount > childQuestionCount) rows.push({ child: node, title: t('allTopics') });

  return (
    <View>
      <Touchable
        aria-label={`${title}, ${counts}`}
        aria-expanded={isExpanded}
        onPress={() => setIsToggledOpen(!isExpanded)}
        style={styles.header}
      >
        <Icon
          name={isExpanded ? 'chevron-down' : 'chevron-right'}
          size={chevronSize}
          color="textMuted"
        />
        <Text variant="row" color={node.totalCount > 0 ? 'text' : 'textMuted'} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" tabular>
          {counts}
        </Text>
      </Touchable>
      {isExpanded && (
        <View style={!isLargeText && styles.children}>
          {rows.map((row) => (
            <Fragment key={row.child.chapter.id}>
              <Divider />
              <ChapterRow node={row.child} title={row.title} onPractise={onPractise} />
            </Fragment>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  children: { paddingLeft: chevronSize + spacing.md },
});
