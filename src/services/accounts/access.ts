import type { Access } from '@mercado-textil/domain';
import { Failure } from '../../failure';
import type { Viewer } from './viewer.service';

export function checkAccess(access: Access, viewer: Viewer | null): void {
    if (access === 'anyone') return;
    if (!viewer) throw new Failure('sign_in_required');
    if (access === 'account') return;
    if (viewer.status !== 'active') throw new Failure('suspended');
    if (access === 'trader' && !viewer.state) throw new Failure('profile_required');
    if (access === 'moderator' && viewer.role !== 'moderator') throw new Failure('forbidden');
}
