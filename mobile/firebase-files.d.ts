declare const firebaseFiles: { android?: string; ios?: string };
export default firebaseFiles;
