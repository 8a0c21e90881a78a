import {createContext} from 'react';

export const SignInContext = createContext(null);
