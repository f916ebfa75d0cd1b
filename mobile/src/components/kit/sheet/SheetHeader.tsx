import { View } from 'react-native';
import { FIXED_TEXT_SCALE_MAX } from '../../../constants/theme';
import { useTexts } from '../../../i18n';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useSheetStyles } from './sheetStyles';
import type { SheetProps } from './types';

export function SheetHeader({ title, closeLabel, onClose }: Pick<SheetProps, 'title' | 'closeLabel' | 'onClose'>) {
    const styles = useSheetStyles();
    const { common } = useTexts();
    return (
        <View style={styles.header}>
            <Text
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={FIXED_TEXT_SCALE_MAX}
                style={styles.title}
            >
                {title}
            </Text>
            {closeLabel ? (
                <Button variant="ghost" label={closeLabel} onPress={onClose} />
            ) : (
                <IconButton icon="close" color="secondary" label={common.close} onPress={onClose} />
            )}
        </View>
    );
}
