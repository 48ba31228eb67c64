import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../../../services/ServicesContext';
import { useAddPhotoMutation } from '../listingApi';

/**
 * Uploads photos one at a time, which keeps their order and gives each the whole connection. Each of
 * `uploads` is `{photo, idempotencyKey, progress, error}`, listed until it succeeds or is discarded.
 * Unmounting drops the uploads that have not started.
 */
export function usePhotoUploads(venueId) {
  const { photos } = useServices();
  const [addPhoto] = useAddPhotoMutation();
  const [uploads, setUploads] = useState([]);
  const queueRef = useRef(Promise.resolve());
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function updateUpload(photo, changes) {
    setUploads(current =>
      current.map(upload => (upload.photo === photo ? { ...upload, ...changes } : upload)),
    );
  }

  function discardUpload(photo) {
    setUploads(current => current.filter(upload => upload.photo !== photo));
  }

  async function sendPhoto(photo, idempotencyKey) {
    const body = new FormData();
    body.append('photo', await photos.createFormPart(photo));
    const { error } = await addPhoto({
      id: venueId,
      idempotencyKey,
      body,
      onUploadProgress: ({ progress = 0 }) => updateUpload(photo, { progress }),
    });
    if (error) {
      updateUpload(photo, { error });
    } else {
      discardUpload(photo);
    }
  }

  /** Also retries a failed upload of `photo`, under its key: the server may have stored it. */
  function startUpload(photo, idempotencyKey = nanoid()) {
    discardUpload(photo);
    setUploads(current => [...current, { photo, idempotencyKey, progress: 0 }]);
    queueRef.current = queueRef.current.then(
      () => isMountedRef.current && sendPhoto(photo, idempotencyKey),
    );
  }

  return { uploads, startUpload, discardUpload };
}
