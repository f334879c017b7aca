// Imported one by one: Metro does not tree-shake, and the full set is 180 kB.
import argentina from 'country-flag-icons/string/1x1/AR';
import australia from 'country-flag-icons/string/1x1/AU';
import austria from 'country-flag-icons/string/1x1/AT';
import belgium from 'country-flag-icons/string/1x1/BE';
import brazil from 'country-flag-icons/string/1x1/BR';
import china from 'country-flag-icons/string/1x1/CN';
import croatia from 'country-flag-icons/string/1x1/HR';
import czechia from 'country-flag-icons/string/1x1/CZ';
import denmark from 'country-flag-icons/string/1x1/DK';
import england from 'country-flag-icons/string/1x1/GB-ENG';
import finland from 'country-flag-icons/string/1x1/FI';
import france from 'country-flag-icons/string/1x1/FR';
import germany from 'country-flag-icons/string/1x1/DE';
import greece from 'country-flag-icons/string/1x1/GR';
import ireland from 'country-flag-icons/string/1x1/IE';
import italy from 'country-flag-icons/string/1x1/IT';
import japan from 'country-flag-icons/string/1x1/JP';
import mexico from 'country-flag-icons/string/1x1/MX';
import netherlands from 'country-flag-icons/string/1x1/NL';
import norway from 'country-flag-icons/string/1x1/NO';
import poland from 'country-flag-icons/string/1x1/PL';
import portugal from 'country-flag-icons/string/1x1/PT';
import romania from 'country-flag-icons/string/1x1/RO';
import russia from 'country-flag-icons/string/1x1/RU';
import scotland from 'country-flag-icons/string/1x1/GB-SCT';
import spain from 'country-flag-icons/string/1x1/ES';
import sweden from 'country-flag-icons/string/1x1/SE';
import switzerland from 'country-flag-icons/string/1x1/CH';
import turkey from 'country-flag-icons/string/1x1/TR';
import ukraine from 'country-flag-icons/string/1x1/UA';
import usa from 'country-flag-icons/string/1x1/US';
import wales from 'country-flag-icons/string/1x1/GB-WLS';

/** SVG markup by the lower-case country name that feeds use. */
export const countryFlags = new Map(
  Object.entries({
    argentina,
    australia,
    austria,
    belgium,
    brazil,
    china,
    croatia,
    czechia,
    denmark,
    england,
    finland,
    france,
    germany,
    greece,
    ireland,
    italy,
    japan,
    mexico,
    netherlands,
    norway,
    poland,
    portugal,
    romania,
    russia,
    scotland,
    spain,
    sweden,
    switzerland,
    turkey,
    ukraine,
    usa,
    wales,
  }),
);
