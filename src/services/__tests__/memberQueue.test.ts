import { Mutex } from 'async-mutex';
import { memberQueue } from '../memberQueue';

it('lets another member’s job pass a burst, and goes on after a job fails', async () => {
    const [share, resource] = [memberQueue(1), new Mutex()];
    const served: string[] = [];
    const job = (member: string) =>
        share(member, () =>
            resource.runExclusive(() => {
                if (served.push(member) === 1) throw new Error('failed');
            }),
        );
    await Promise.allSettled(['ana', 'ana', 'ana', 'ana', 'beto'].map(job));
    expect(served).toEqual(['ana', 'beto', 'ana', 'ana', 'ana']);
});
