import { useInfiniteQuery } from '@tanstack/react-query';
import { GivenConsent } from '../components/contact/GivenConsent';
import { ListingCard } from '../components/interest/ListingCard';
import { EmptyState, Screen, Text } from '../components/kit';
import { PagedList } from '../components/listing/PagedList';
import { useLanguage, useTexts } from '../i18n';
import { formatAgo } from '../i18n/dates';
import { contactedQuery } from '../services/events';
import { goToTab } from '../services/navigation/navigationRef';

export default function ContactedScreen() {
    const { browse, contacted } = useTexts().favorites;
    const language = useLanguage();
    const query = useInfiniteQuery(contactedQuery);
    return (
        <Screen title={contacted.title} scroll={false}>
            <PagedList
                query={query}
                renderItem={(listing) => (
                    <ListingCard
                        listing={listing}
                        tags={
                            <Text variant="captionStrong" color="success">
                                {contacted.when(formatAgo(listing.contactedAt, language))}
                            </Text>
                        }
                        footer={listing.allowReply && <GivenConsent listingId={listing.id} />}
                    />
                )}
                empty={
                    <EmptyState
                        icon="chatbubbles-outline"
                        title={contacted.emptyTitle}
                        message={contacted.emptyMessage}
                        action={{ label: browse, onPress: () => goToTab('Home') }}
                    />
                }
            />
        </Screen>
    );
}
