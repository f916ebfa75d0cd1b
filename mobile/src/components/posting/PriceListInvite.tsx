import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../i18n';
import { Card, Row } from '../kit';

export function PriceListInvite() {
    const { invite } = useTexts().imports;
    const navigation = useNavigation();
    return (
        <Card flush>
            <Row {...invite} icon="document-text-outline" onPress={() => navigation.navigate('PriceList')} />
        </Card>
    );
}
