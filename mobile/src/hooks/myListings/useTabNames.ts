import { useQuery } from '@tanstack/react-query';
import { useTexts } from '../../i18n';
import { hasFilledRequestQuery } from '../../services/myListings';

/** The tabs' names. A filled request was not sold, so a tab that holds one is called "Cerrados". */
export function useTabNames(soldCount = 0) {
    const { tabs, closedTab } = useTexts().myListings;
    const hasFilledRequest = useQuery({ ...hasFilledRequestQuery, enabled: soldCount > 0 }).data;
    return soldCount > 0 && hasFilledRequest ? { ...tabs, sold: closedTab } : tabs;
}
