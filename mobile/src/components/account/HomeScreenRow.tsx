import { useState } from 'react';
import { useTexts } from '../../i18n';
import { canAddToHomeScreen, offerInstall } from '../../services/homeScreen';
import { Button, Dialog, Row, RowGroup } from '../kit';

/** Opens the browser's own offer to install the web app, or else says where its menu has it. */
export function HomeScreenRow() {
    const words = useTexts().notifications.homeScreen;
    const [explains, setExplains] = useState(false);
    const close = () => setExplains(false);
    if (!canAddToHomeScreen()) return null;
    return (
        <>
            <RowGroup>
                <Row
                    icon="home-outline"
                    label={words.add}
                    hint={words.hint}
                    onPress={() => setExplains(!offerInstall())}
                />
            </RowGroup>
            {explains && (
                <Dialog visible title={words.add} message={words.steps} onClose={close}>
                    <Button label={words.done} onPress={close} />
                </Dialog>
            )}
        </>
    );
}
