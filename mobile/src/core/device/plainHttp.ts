// Only a browser withholds anything from a page on plain HTTP.
export {};
