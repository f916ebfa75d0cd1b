import { useQuery } from '@tanstack/react-query';
import { QueryView, Screen } from '../components/kit';
import { QuoteForm } from '../components/leads/QuoteForm';
import { useTexts } from '../i18n';
import { listingQuery } from '../services/listings';
import type { ScreenProps } from '../services/navigation/types';

export default function QuoteScreen({ route }: ScreenProps<'Quote'>) {
    const { title } = useTexts().leads.quote;
    const request = useQuery(listingQuery(route.params.id));
    if (request.data) return <QuoteForm request={request.data} />;
    return (
        <Screen title={title} back="close">
            <QueryView query={request}>{() => null}</QueryView>
        </Screen>
    );
}
