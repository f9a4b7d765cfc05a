import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import type { TripDocument } from '../../domain/tripDocument';
import { buildOutline } from '../../export/outline';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripDocument } from '../../hooks/useTripDocument';
import type { ScreenProps } from '../../navigation/routes';
import { ExportButtons } from './ExportButtons';
import { EXPORT_FORMATS, type ExportFormat } from './exportFormats';
import { ExportStatus } from './ExportStatus';
import { ScopePicker } from './ScopePicker';
import { useExport } from './useExport';

const SHEET_TITLES: Record<ExportFormat, string> = {
  pdf: 'Export PDF',
  calendar: 'Export calendar',
  text: 'Export text',
};

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { tripId, dayId = null } = route.params;
  const document = useTripDocument(tripId);
  if (!document) {
    return (
      <Sheet height="content">
        <EmptyState
          icon={FileX}
          title="Nothing to export"
          message="This trip is no longer on this device."
        />
      </Sheet>
    );
  }
  return <ExportSheet document={document} initialDayId={dayId} />;
}

interface ExportSheetProps {
  document: TripDocument;
  initialDayId: string | null;
}

function ExportSheet({ document, initialDayId }: ExportSheetProps) {
  const { formatter } = useRuntime();
  const scrollRef = useRef<ScrollView>(null);
  const [dayId, setDayId] = useState(initialDayId);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const outline = useMemo(
    () => buildOutline(document, dayId, formatter),
    [document, dayId, formatter],
  );
  const exporter = useExport(outline);

  function selectDay(selectedDayId: string | null) {
    exporter.resetExport();
    setDayId(selectedDayId);
  }

  function selectFormat(selectedFormat: ExportFormat) {
    exporter.resetExport();
    setFormat(selectedFormat);
  }

  return (
    <Sheet
      title={SHEET_TITLES[format]}
      height="content"
      scrollRef={scrollRef}
      closeButtonEdge="trailing"
      footer={
        <>
          <SegmentedControl
            label="Format"
            isMuted
            options={EXPORT_FORMATS}
            value={format}
            onChange={selectFormat}
          />
          <ExportStatus format={format} outline={outline} exporter={exporter} />
          <ExportButtons format={format} outline={outline} exporter={exporter} />
        </>
      }>
      <ScopePicker
        document={document}
        dayId={outline.day?.id ?? null}
        scrollRef={scrollRef}
        onChange={selectDay}
      />
    </Sheet>
  );
}
