/**
 * "Munich, Bavaria, Germany". A region named after its city is not repeated.
 * @param {{name: string, region: string, country: string}} city
 */
export const cityLabel = ({ name, region, country }) =>
  [...new Set([name, region, country])].filter(Boolean).join(', ');
