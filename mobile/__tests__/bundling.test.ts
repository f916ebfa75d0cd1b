import { transformSync } from '@babel/core';
import inlineEndpoints from '../bundling/inlineEndpoints';

const endpoints = { me: { method: 'get', path: '/me', access: 'account', response: true } };

const compile = (code: string, from = '@mercado-textil/domain') =>
    transformSync(`import { api } from '${from}';${code}`, {
        configFile: false,
        minified: true,
        plugins: [[inlineEndpoints, { endpoints }]],
    }).code.replace(/^import.*?;/, '');

it('writes the route of a request in place', () => {
    const route = '{method:"get",path:"/me",access:"account",response:true}';
    expect(compile('call(api.me,a);send(api.me)')).toBe(`call(${route},a);send(${route});`);
    expect(compile('a=api.me.path')).toBe(`a=${route}.path;`);
});

it.each(['useForm(api.me.body);', 'describe(api.me);', 'call(a,api.me);', 'call(api[me]);', 'call(api.unknown);'])(
    'leaves the whole contract to %s',
    (code) => expect(compile(code)).toBe(code),
);

it('leaves alone an `api` that is not the domain’s', () => {
    expect(compile('call(api.me);', './other')).toBe('call(api.me);');
});
