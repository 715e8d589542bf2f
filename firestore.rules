rules_version = '2';

// The app has no sign-in, so no client can prove that it owns a document. Only the functions touch
// Firestore, through the Admin SDK, after checking the install ID and restore code.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
