import { useRouter } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineBadge } from '@/components/common/LineBadge';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import type { BusNetwork } from '@/domain/busLines';
import { useSavedLineStore } from '@/stores/savedLineStore';
import { useColors } from '@/theme/theme';
import type { BusLine } from '@/types/models';

import { LineStarButton } from './LineStarButton';
import { SavedLinesHint } from './SavedLinesHint';

const LINE_KINDS: readonly BusLine['kind'][] = ['day', 'circular', 'night'];

/** A kind from a newer server is listed with the day lines. */
function getSectionKind({ kind }: BusLine): BusLine['kind'] {
  return LINE_KINDS.includes(kind) ? kind : 'day';
}

interface LineRowProps {
  lineId: string;
  /** Undefined for a saved line that has left the network. */
  line: BusLine | undefined;
}

function LineRow({ lineId, line }: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const router = useRouter();
  const code = line?.code ?? lineId;
  const title = line?.name ?? t('common.unavailable');
  return (
    <ListRow
      leading={<LineBadge code={code} color={line?.color ?? colors.secondaryText} />}
      title={title}
      spokenLabel={`${t('bus.lines.name', { code })}, ${title}`}
      action={<LineStarButton lineId={lineId} />}
      onPress={line && (() => router.navigate(`/bus/line/${lineId}`))}
    />
  );
}

interface LineListProps {
  network: BusNetwork;
}

/** "My lines", then every line by kind. */
export function LineList({ network }: LineListProps): ReactElement {
  const { t } = useTranslation();
  const savedLines = useSavedLineStore((state) => state.lines);
  const sections = LINE_KINDS.map((kind) => ({
    kind,
    lines: network.lines.filter((line) => getSectionKind(line) === kind),
  })).filter(({ lines }) => lines.length > 0);

  return (
    <>
      <SectionLabel>{t('bus.lines.saved')}</SectionLabel>
      <ListCard>
        {savedLines.length === 0 && <SavedLinesHint />}
        {savedLines.map(({ lineId }) => (
          <LineRow key={lineId} lineId={lineId} line={network.linesById.get(lineId)} />
        ))}
      </ListCard>
      {sections.map(({ kind, lines }) => (
        <Fragment key={kind}>
          <SectionLabel>{t(`bus.lines.kinds.${kind}`)}</SectionLabel>
          <ListCard>
            {lines.map((line) => (
              <LineRow key={line.id} lineId={line.id} line={line} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}
