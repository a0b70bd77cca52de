import { createPage, type StubRequest } from '@/testing';
import type { Product, ProductDetail, ProductSearch } from '../api';

export const TILE: Product = {
  id: 'tile',
  sku: 'AL-100',
  name: 'Porcelain tile',
  category: 'Floors',
  finish: 'Matt',
  unit: 'm2',
  listPrice: '50.00',
  discountPct: '20.00',
  discountedPrice: '40.00',
  imageUrls: [],
  trainingId: null,
  supplier: { id: 'alcor', name: 'Cerámica Alcor' },
};

export const TAP: Product = {
  ...TILE,
  id: 'tap',
  name: 'Basin tap',
  category: 'Taps',
  unit: 'ud',
  listPrice: '89.90',
  discountPct: '0.00',
  discountedPrice: '89.90',
  supplier: { id: 'mirta', name: 'Baños Mirta' },
};

export const TILE_DETAIL: ProductDetail = {
  product: TILE,
  isAvailable: true,
  specs: [{ name: 'Thickness', value: '9.5 mm' }],
  supplierConditions: 'Free delivery.',
  training: { id: 'course', title: 'Laying tile' },
};

function searchProducts(request: StubRequest) {
  const { query = '', category, supplierId } = request.query as ProductSearch;
  return createPage(
    [TILE, TAP].filter(
      product =>
        product.name.includes(query) &&
        [undefined, product.category].includes(category) &&
        [undefined, product.supplier.id].includes(supplierId),
    ),
  );
}

export const CATALOGUE_ROUTES = {
  'GET /products': searchProducts,
  'GET /product-categories': createPage([
    { name: 'Taps', productCount: 24_000, imageUrl: null },
  ]),
  'GET /product-facets': {
    productCount: 2,
    categories: [],
    finishes: [],
    suppliers: [{ value: 'mirta', label: 'Mirta', productCount: 1 }],
  },
};
