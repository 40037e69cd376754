import { useTranslation } from 'react-i18next';
import {
  PAPER_NAMES,
  REPORT_SECTIONS,
  type ReportCounts,
  type ReportOptions,
  type ReportSection,
} from '../../services/report/reportOptions';
import type { IconName } from '../Icon';
import { ListGroup } from '../ListGroup';
import { SectionTitle } from '../SectionTitle';
import { SegmentedSwitch } from '../SegmentedSwitch';
import { SwitchRow } from '../SwitchRow';

const SECTION_ICONS: Record<ReportSection, IconName> = {
  photos: 'images-outline',
  parts: 'construct-outline',
  hours: 'time-outline',
  qrCodes: 'qr-code-outline',
  notes: 'reader-outline',
};

interface ReportOptionFieldsProps {
  options: ReportOptions;
  counts: ReportCounts | null;
  onChange: (options: ReportOptions) => void;
}

export function ReportOptionFields({ options, counts, onChange }: ReportOptionFieldsProps) {
  const { t } = useTranslation();
  const countLabels = counts
    ? [t('projects.stepCount', { count: counts.stepCount }), t('photos.count', { count: counts.photoCount })]
    : [];
  return (
    <>
      <SectionTitle title={t('report.include')} detail={countLabels.join(' · ')} />
      <ListGroup>
        {REPORT_SECTIONS.map((section) => (
          <SwitchRow
            key={section}
            icon={SECTION_ICONS[section]}
            label={t(`report.sections.${section}`)}
            value={options[section]}
            onChange={(isIncluded) => onChange({ ...options, [section]: isIncluded })}
          />
        ))}
      </ListGroup>
      <SegmentedSwitch
        label={t('report.paper.title')}
        options={PAPER_NAMES.map((value) => ({ value, label: t(`report.paper.${value}`) }))}
        value={options.paper}
        onChange={(paper) => onChange({ ...options, paper })}
      />
    </>
  );
}
