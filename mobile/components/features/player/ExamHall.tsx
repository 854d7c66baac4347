import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/layout';
import { Banner, BottomSheet, Button } from '@/components/ui';
import { useKeys } from '@/src/platform/keys';
import type { OpenPaper } from '@/src/stores/player-papers';
import { ActionBar } from './ActionBar';
import { CalculatorPanel, useCalculator } from './CalculatorPanel';
import { CurrentQuestion } from './CurrentQuestion';
import { HallHeader } from './HallHeader';
import { Palette, SidePalette } from './Palette';
import { SubmitDialog } from './SubmitDialog';
import { useAnnouncements } from './use-announcements';
import { useAttempt } from './use-attempt';
import { shortcutFor, useControls } from './use-controls';
import { useLeaveGuard } from './use-leave-guard';

/** From this width the palette stays open, and still leaves room for a passage beside its question. */
const DESK_WIDTH = 1180;

export function ExamHall({ attemptId, ...open }: OpenPaper & { attemptId: string }) {
  const controls = useControls(attemptId);
  const calculator = useCalculator();
  const [overlay, setOverlay] = useState<'palette' | 'submit' | null>(null);
  const stored = useAttempt(attemptId, ({ stored }) => stored);
  const desk = useWindowDimensions().width >= DESK_WIDTH;
  const close = () => setOverlay(null);
  const askToSubmit = () => setOverlay('submit');
  const openPalette = desk ? undefined : () => setOverlay('palette');

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useLeaveGuard();
  useAnnouncements(attemptId);
  useKeys((key) => {
    const action =
      calculator.shortcutFor(key) ?? (key.toLowerCase() === 'p' ? openPalette : shortcutFor(key, controls));
    action?.();
    return action !== undefined;
  });

  const calculatorPanel = calculator.shown && <CalculatorPanel {...calculator} />;
  return (
    <Screen
      wide
      scroll={false}
      className="flex-row"
      header={
        <HallHeader
          attemptId={attemptId}
          calculator={open.paper.test.exam === 'CAT' ? calculator : undefined}
          onSubmit={askToSubmit}
        />
      }
    >
      <View className="flex-1">
        {!stored && (
          <Banner
            tone="warning"
            className="mx-3 mt-2"
            message="Your storage is full. Stay online and keep the app open."
          />
        )}
        <CurrentQuestion attemptId={attemptId} {...open} onChoose={controls.choose} />
        {!desk && calculatorPanel}
        <ActionBar attemptId={attemptId} controls={controls} onPalette={openPalette} onFinish={askToSubmit} />
      </View>
      {desk && (
        <SidePalette attemptId={attemptId} onPick={controls.goTo}>
          {calculatorPanel}
        </SidePalette>
      )}
      <BottomSheet
        visible={overlay === 'palette'}
        title="Questions"
        onClose={close}
        footer={<Button label="Submit test" variant="tinted" size="sm" onPress={askToSubmit} />}
      >
        <Palette
          attemptId={attemptId}
          onPick={(position) => {
            controls.goTo(position);
            close();
          }}
        />
      </BottomSheet>
      {overlay === 'submit' && (
        <SubmitDialog attemptId={attemptId} onSubmit={controls.submit} onClose={close} />
      )}
    </Screen>
  );
}
