import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../db/rows';
import { useMarkupEditor, type MarkupEditorOptions } from '../../hooks/photos/useMarkupEditor';
import { sizes } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DarkAppearance } from '../DarkAppearance';
import { NewPartSheet } from '../parts/NewPartSheet';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { SegmentedSwitch } from '../SegmentedSwitch';
import { getPartName } from './describeMarks';
import { MarkupCanvas } from './MarkupCanvas';
import { MarkupToolbar } from './MarkupToolbar';
import { PartPicker } from './PartPicker';
import { PinPartChoice } from './PinPartChoice';
import { SelectedMarkBar } from './SelectedMarkBar';

const TOOLS = ['pin', 'arrow'] as const;

interface PhotoMarkupProps extends MarkupEditorOptions {
  /** The photo's row, which tells whether its file is on this device. An unsaved photo has none. */
  attachment?: Attachment;
  notice?: ReactNode;
  onClose: () => void;
}

export function PhotoMarkup({ attachment, notice, onClose, ...options }: PhotoMarkupProps) {
  const { t } = useTranslation();
  const editor = useMarkupEditor(options);
  const { parts, activePart, selectedPin, tool } = editor;
  const selectedMarkId = editor.selectedHandles[0]?.markId;

  function getHint(): string {
    if (selectedMarkId) return t('markup.hints.move');
    if (tool === 'arrow') return t('markup.hints.arrow');
    if (!activePart) return t('markup.hints.firstPin');
    return t('markup.hints.pin', { name: getPartName(t, parts, parts.indexOf(activePart) + 1) });
  }

  return (
    <DarkAppearance>
      <Screen
        isFullBleed
        onBack={onClose}
        headerRight={
          <AppText
            role="heading"
            variant="label"
            color="muted"
            align="right"
            numberOfLines={2}
            maxFontSizeMultiplier={1.25}
          >
            {getHint()}
          </AppText>
        }
        footer={
          <>
            {notice}
            <MarkupToolbar editor={editor} />
            <View style={styles.contextBar}>
              {selectedMarkId ? (
                <SelectedMarkBar editor={editor} markId={selectedMarkId} />
              ) : (
                <PartPicker editor={editor} />
              )}
            </View>
            <Row>
              <View style={styles.tools}>
                {selectedPin && parts.length > 1 ? (
                  <PinPartChoice editor={editor} pin={selectedPin} />
                ) : (
                  <SegmentedSwitch
                    label={t('markup.tool')}
                    options={TOOLS.map((value) => ({ value, label: t(`markup.${value}`) }))}
                    value={tool}
                    onChange={editor.selectTool}
                  />
                )}
              </View>
              <Button icon="checkmark" label={t('common.done')} onPress={onClose} />
            </Row>
          </>
        }
      >
        <MarkupCanvas editor={editor} attachment={attachment} />
        <NewPartSheet
          isOpen={editor.isAddingPart}
          parts={parts}
          onAdd={editor.addPart}
          onClose={editor.cancelPartRequest}
        />
      </Screen>
    </DarkAppearance>
  );
}

const styles = StyleSheet.create({
  // One height for both bars keeps the photo from moving under the finger.
  contextBar: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  tools: { flex: 1 },
});
