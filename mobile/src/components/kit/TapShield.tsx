import { StyleSheet, View } from 'react-native';
import { type ShieldZone, useShieldedZones } from '../../stores/tapShield';

// In a browser, a double click that ends here would select the whole page's text.
const UNSELECTABLE = { userSelect: 'none' } as const;

/** Covers its parent while the zone is shielded, and so takes the second tap of a double tap. Put it last. */
export function TapShield({ zone }: { zone: ShieldZone }) {
    const raised = useShieldedZones((zones) => zones[zone]);
    return raised ? <View aria-hidden collapsable={false} style={[StyleSheet.absoluteFill, UNSELECTABLE]} /> : null;
}
