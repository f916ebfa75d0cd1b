import type { SearchFilters } from '@mercado-textil/domain';
import { useLanguage, useTexts } from '../../i18n';
import { activeFilters } from '../../services/browse/activeFilters';

export const useActiveFilters = (filters: SearchFilters) =>
    activeFilters(filters, useLanguage(), useTexts().browse.filters);
