import type { catalogueImports as english } from '../en/catalogueImports';

export const catalogueImports: typeof english = {
  subtitle: 'Tarifas de los proveedores',
  pick: 'Elegir un archivo CSV',
  history: 'Historial',
  fileHint:
    'El archivo necesita referencia, nombre y precio de cada producto. Hasta 50 MB y 500.000 filas.',
  uploadFailed: 'No se ha podido subir el archivo. Elígelo de nuevo.',
  outcome: 'Altas: {{added}} · Cambios: {{changed}}',
  rowCount_one: '{{total}} fila',
  rowCount_other: '{{total}} filas',
  line: 'Línea {{line}}',
  empty: {
    title: 'Importa tu primera tarifa',
    message:
      'Elige el archivo tal como lo envió el proveedor. Verás qué cambia antes de guardar nada.',
  },
  steps: {
    file: 'Archivo',
    columns: 'Columnas',
    review: 'Revisión',
    import: 'Importar',
  },
  states: {
    uploading: 'Subiendo',
    analyzing: 'Leyendo',
    needs_input: 'Faltan datos',
    ready: 'Por revisar',
    applying: 'Importando',
    applied: 'Importada',
    failed: 'Fallida',
  },
  fields: {
    sku: 'Referencia',
    name: 'Nombre',
    list_price: 'Precio de tarifa',
    discount_pct: 'Descuento',
    supplier: 'Proveedor',
    category: 'Categoría',
    unit: 'Unidad',
    finish: 'Acabado',
    image_urls: 'Imágenes',
    specs: 'Características',
    training: 'Curso',
    ignored: 'No se importa',
  },
  progress: {
    uploading: 'Subiendo el archivo',
    analyzing: 'Leyendo el archivo',
    applying: 'Actualizando el catálogo',
    hint: 'Continúa aunque salgas de esta pantalla.',
  },
  mapping: {
    columns: 'Columnas del archivo',
    column: 'Columna {{number}}',
    question: '¿Qué contiene esta columna?',
    contested:
      'Varias columnas podrían ser «{{field}}». Comprueba que está elegida la correcta.',
    unmapped: 'Elige una columna para: {{fields}}.',
    incomplete: 'Responde a las preguntas marcadas en rojo.',
    defaults: 'No viene en el archivo',
    defaultsHint:
      'Los productos que ya están en el catálogo conservan su categoría y su unidad.',
    submit: 'Ver los cambios',
  },
  decimalMark: {
    question: 'El archivo tiene números como {{example}}. ¿Cómo los escribe?',
    comma: 'Coma decimal: 1.234,56',
    point: 'Punto decimal: 1,234.56',
  },
  discountScale: {
    question: 'El archivo tiene descuentos como {{example}}. ¿Qué significan?',
    fraction: '0,2 es un 20 %',
    percent: '0,2 es un 0,2 %',
  },
  summary: {
    added: 'Nuevos',
    changed: 'Con cambios',
    unchanged: 'Sin cambios',
    errors_one: '{{count}} fila con error',
    errors_other: '{{count}} filas con errores',
    errorsHint: 'Fuera de la importación',
    headings_one: '{{count}} título de sección omitido',
    headings_other: '{{count}} títulos de sección omitidos',
    newSuppliers_one: '{{count}} proveedor nuevo',
    newSuppliers_other: '{{count}} proveedores nuevos',
    priceMoves: 'Precios que varían más del 25 % · {{total}}',
    examples: 'Primeras filas, tal como se leen',
    product: '{{supplier}} · {{sku}}\nTarifa {{price}}, dto. {{discount}}',
    previousPrice: 'antes {{price}}',
  },
  preview: {
    title: 'Productos por importar',
    fullList: 'Tarifa completa',
    fullListHint:
      'Desactiva los productos de estos proveedores que no estén en el archivo.',
    deactivated_one:
      '{{count}} producto no está en el archivo y se desactivará.',
    deactivated_other:
      '{{count}} productos no están en el archivo y se desactivarán.',
    deactivateTitle_one: '¿Desactivar {{count}} producto?',
    deactivateTitle_other: '¿Desactivar {{count}} productos?',
    deactivateMessage:
      'Lo desactivado sale del catálogo hasta que otra tarifa lo incluya. Los presupuestos no cambian.',
    columns: 'Columnas y valores por defecto',
    ignored: 'No se importa: {{headings}}',
    noneIgnored: 'Se importan todas las columnas.',
    reassurance: 'Nada cambia hasta que confirmes.',
    confirm: 'Confirmar importación',
  },
  result: {
    title: 'Productos importados',
    message:
      'El catálogo está actualizado. Los presupuestos conservan sus precios.',
    deactivated_one: 'Se ha desactivado {{count}} producto.',
    deactivated_other: 'Se han desactivado {{count}} productos.',
  },
  failure: {
    title: 'Este archivo no se ha importado',
    back: 'Volver a las importaciones',
  },
  errors: {
    title: 'Filas con errores',
    hint: 'Estas filas quedan fuera. Corrígelas en el archivo e impórtalo de nuevo.',
  },
  headings: {
    title: 'Títulos de sección',
    hint: 'Estas filas tienen una sola celda, así que no se leen como productos.',
  },
  discard: {
    action: 'Descartar importación',
    title: '¿Descartar esta importación?',
    message: 'Se elimina el archivo subido. El catálogo no cambia.',
    done: 'Importación descartada',
  },
};
