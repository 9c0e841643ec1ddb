// Natural Earth's countries at 1:110 million (public domain), loaded on first use.

let loading

/** Resolves to `{ land, borders }` as GeoJSON. */
export function loadWorldOutline () {
  loading ??= Promise.all([import('topojson-client'), import('world-atlas/countries-110m.json')]).then(([{ feature, mesh }, { default: atlas }]) => ({
    land: feature(atlas, atlas.objects.land),
    borders: mesh(atlas, atlas.objects.countries, (one, other) => one !== other)
  }))
  return loading
}
