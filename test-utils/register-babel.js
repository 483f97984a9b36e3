// Lets a plain Node script require the app's ES modules.
require('@babel/register')(require('./node-babel-options'));
