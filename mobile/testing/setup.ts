import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { dropTokens } from '../src/services/credentials';
import { queryClient } from '../src/services/queryClient';
import { useQuestion } from '../src/stores/dialog';
import { usePreferences } from '../src/stores/preferences';
import { toast } from '../src/services/toast';

configure({ asyncUtilTimeout: 15_000 });

// No retries to wait for, and no timers left to keep Jest open.
queryClient.setDefaultOptions({
    queries: { retry: false, gcTime: Infinity },
    mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

afterEach(async () => {
    cleanup();
    await dropTokens();
    queryClient.clear();
    onlineManager.setOnline(true);
    usePreferences.setState(usePreferences.getInitialState());
    useQuestion.setState({ open: null });
    toast.hide();
});
