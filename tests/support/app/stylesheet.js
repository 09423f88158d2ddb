// Stands in for global.css. Class names have no effect under jest; the browser tests see the styles.
