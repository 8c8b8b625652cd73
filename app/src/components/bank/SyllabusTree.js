import { useLocalizedName } from '../../hooks/useLocalizedName';
import { ListCard } from '../ui';
import { ChapterGroup } from './ChapterGroup';
import { ChapterRow } from './ChapterRow';

/** The top-level SyllabusNodes. The first group that has questions starts expanded. */
export function SyllabusTree({ nodes, onPractise }) {
  const localizeName = useLocalizedName();
  const firstFilledNode = nodes.find((node) => node.totalCount > 0);
  return (
    <ListCard>
      {nodes.map((node) =>
        node.children.length > 0 ? (
          <ChapterGroup
            key={node.chapter.id}
            node={node}
            isInitiallyExpanded={node === firstFilledNode}
            onPractise={onPractise}
          />
        ) : (
          <ChapterRow
            key={node.chapter.id}
            node={node}
            title={localizeName(node.chapter.name)}
            onPractise={onPractise}
          />
        ),
      )}
    </ListCard>
  );
}
