import { type StyleProp, View, type ViewStyle } from 'react-native';

interface ImageProps {
    /** An address, or a required file. */
    source: string | { uri: string };
    alt: string;
    style: StyleProp<ViewStyle>;
}

const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** A picture that covers its box. The browser already does all that expo-image would add to the first download. */
export function Image({ source, alt, style }: ImageProps) {
    const uri = typeof source === 'string' ? source : source.uri;
    return (
        <View style={style}>
            {/* The key keeps a recycled row from showing its last picture. A broken one leaves what is behind it. */}
            <img
                key={uri}
                src={uri}
                alt={alt}
                decoding="async"
                draggable={false}
                style={COVER}
                onError={({ currentTarget }) => (currentTarget.hidden = true)}
            />
        </View>
    );
}
