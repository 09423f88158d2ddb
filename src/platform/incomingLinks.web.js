// React Navigation follows the browser's address by itself.
export default {};
