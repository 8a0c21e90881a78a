import {App} from '../../App';
import {MailBanner} from './MailBanner';

/** The app. In the frame it gets an iPhone's safe areas, through preview.css. */
export function Phone({adapters, isFramed}) {
  return (
    <div className={isFramed ? 'phone phone-framed' : 'phone'}>
      <App adapters={adapters} />
      {isFramed ? (
        <>
          <div className="camera-cutout" />
          <div className="home-indicator" />
        </>
      ) : (
        <MailBanner />
      )}
    </div>
  );
}
