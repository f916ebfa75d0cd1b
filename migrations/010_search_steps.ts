// docs/search.md explains the steps of a search.
export const searchSteps = `
-- Each category has prices of its own, so its cheapest or dearest can lie far down the market's order.
create index search_by_category_price_asc on search_entries (kind, category, price_asc, id) where status = 'active';
create index search_by_category_price_desc on search_entries (kind, category, price_desc, id) where status = 'active';

drop function search_steps;

-- Declared to return one row, because a search seldom takes all its steps. A higher guess would switch on the JIT compiler.
create function search_steps(buckets jsonb)
returns table (bucket integer, parts text[], floor bigint, shift integer, covered integer)
language plpgsql immutable rows 1 as $$
begin
    return query
    select given.bucket, given.parts, given.floor, shifts[rung], shifts[rung - 1]
    from jsonb_to_recordset(buckets) as given (bucket integer, parts text[], floor bigint, shifts integer[]),
        generate_series(1, cardinality(shifts) + 1) rung;
end $$;
`;
