import Slider from '@react-native-community/slider';
import { XStack } from '@tamagui/stacks';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Grid, GridCell } from '@/components/ui/GridCell';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { READING_FONTS } from '@/constants/fonts';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/layout';
import { settingsStrings } from '@/constants/strings/settings';
import { useThemeColors } from '@/hooks/useThemeColors';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '@/lib/settings/settings';
import { formatDigits } from '@/lib/text/digits';
import { updateSettings, useSettings } from '@/store/settings';

function setFontSize(fontSize: number): void {
  updateSettings({ fontSize: Math.round(fontSize) });
}

export function FontControls(): ReactElement {
  const { fontId, fontSize } = useSettings();
  const colors = useThemeColors();
  return (
    <>
      <Grid role="radiogroup" aria-label={settingsStrings.font}>
        {READING_FONTS.map(({ id, name, family, sizeFactor }) => (
          <GridCell
            key={id}
            label={name}
            columnCount={4}
            isSelected={id === fontId}
            onPress={() => updateSettings({ fontId: id })}
          >
            <AppText
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={{ fontFamily: family, fontSize: 16 * sizeFactor, lineHeight: 40 }}
            >
              {name}
            </AppText>
          </GridCell>
        ))}
      </Grid>
      <SectionTitle>{`${settingsStrings.fontSize}: ${formatDigits(fontSize)}`}</SectionTitle>
      <XStack marginTop={-12}>
        <IconButton
          icon={Minus}
          label={settingsStrings.decreaseFontSize}
          disabled={fontSize === MIN_FONT_SIZE}
          onPress={() => setFontSize(fontSize - 1)}
        />
        <Slider
          // The slider passes its props to a native view, which does not know `aria-label`.
          accessibilityLabel={settingsStrings.fontSize}
          aria-valuenow={fontSize}
          value={fontSize}
          minimumValue={MIN_FONT_SIZE}
          maximumValue={MAX_FONT_SIZE}
          step={1}
          onValueChange={setFontSize}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.selectedBorder}
          thumbTintColor={colors.primary}
          style={{ flex: 1, height: MIN_TOUCH_SIZE }}
        />
        <IconButton
          icon={Plus}
          label={settingsStrings.increaseFontSize}
          disabled={fontSize === MAX_FONT_SIZE}
          onPress={() => setFontSize(fontSize + 1)}
        />
      </XStack>
    </>
  );
}
