import type { AdvertProduct, Language } from '@mercado-textil/domain';
import { formatMoney, perUnit } from '@mercado-textil/domain/amounts';
import { stateName } from '@mercado-textil/domain/states';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { usePastedAdvert } from '../../hooks/posting/usePastedAdvert';
import type { StepProps } from '../../hooks/posting/useWizard';
import { useLanguage, useTexts } from '../../i18n';
import { ActionSheet, Button, type MenuAction, Text, TextField, TipBox } from '../kit';

const priceOf = ({ price, pack, unit }: AdvertProduct, language: Language) =>
    price === undefined ? undefined : `${formatMoney(price)} ${unit ? perUnit(pack ?? unit, language) : ''}`.trim();

/** "Pega tu mensaje": fills the wizard from an advert already written in a chat. */
export function PasteAdvert(props: Pick<StepProps, 'draft' | 'change'>) {
    const { imports, posting } = useTexts();
    const words = posting.paste;
    const language = useLanguage();
    const advert = usePastedAdvert(props);
    const { priceList } = advert;

    const products = (priceList?.products ?? []).map((product, index): MenuAction => ({
        label: `${index + 1}. ${product.title ?? posting.draft.untitled}`,
        hint: priceOf(product, language),
        icon: 'pricetag-outline',
        onPress: () => advert.fill(product),
    }));

    return (
        <>
            {advert.stage === 'offered' && (
                <TipBox icon="logo-whatsapp" message={words.pitch}>
                    <Button
                        compact
                        variant="secondary"
                        icon="clipboard-outline"
                        label={words.action}
                        onPress={advert.paste}
                    />
                </TipBox>
            )}
            {advert.stage === 'typing' && (
                <View style={styles.box}>
                    {advert.isTable && (
                        <TipBox icon="list-outline" message={imports.offer.rows}>
                            <Button compact label={imports.offer.action} onPress={advert.importAll} />
                        </TipBox>
                    )}
                    <TextField
                        multiline
                        label={words.label}
                        hint={words.hint}
                        value={advert.message}
                        onChangeText={advert.write}
                    />
                    <Button
                        variant="secondary"
                        icon="sparkles-outline"
                        label={words.fill}
                        disabled={!advert.message.trim()}
                        onPress={advert.fillFromMessage}
                    />
                </View>
            )}
            {advert.stage === 'filled' && (
                <View role="status" aria-live="polite">
                    <TipBox tone="success" icon="checkmark-circle-outline" message={words.filled}>
                        {advert.movedTo && <Text variant="label">{words.otherState(stateName(advert.movedTo))}</Text>}
                        <Button compact variant="secondary" label={words.another} onPress={advert.paste} />
                    </TipBox>
                </View>
            )}
            <ActionSheet
                visible={priceList !== undefined}
                title={words.whichProduct}
                onClose={advert.closePriceList}
                actions={[
                    {
                        label: imports.offer.products(products.length),
                        hint: imports.offer.productsHint,
                        icon: 'layers-outline',
                        onPress: advert.importAll,
                    },
                    ...products,
                    priceList && {
                        label: words.wholeList,
                        icon: 'list-outline',
                        onPress: () => advert.fill(priceList.draft),
                    },
                ]}
            />
        </>
    );
}

const styles = StyleSheet.create({ box: { gap: space.sm } });
