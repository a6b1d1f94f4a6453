label: Time
picker: clock
default: 19:00
items:
  00:00:
    target: na půlnoc
    english: at midnight
  00:15:
    target: na čtvrt na jednu v noci
    english: at 12:15 am
  00:30:
    target: na půl jedné v noci
    english: at 12:30 am
  00:45:
    target: na tři čtvrtě na jednu v noci
    english: at 12:45 am
  01:00:
    target: na jednu hodinu v noci
    english: at 1 am
  01:15:
    target: na čtvrt na dvě v noci
    english: at 1:15 am
  01:30:
    target: na půl druhé v noci
    english: at 1:30 am
  01:45:
    target: na tři čtvrtě na dvě v noci
    english: at 1:45 am
  02:00:
    target: na druhou v noci
    english: at 2 am
  02:15:
    target: na čtvrt na tři v noci
    english: at 2:15 am
  02:30:
    target: na půl třetí v noci
    english: at 2:30 am
  02:45:
    target: na tři čtvrtě na tři v noci
    english: at 2:45 am
  03:00:
    target: na třetí v noci
    english: at 3 am
  03:15:
    target: na čtvrt na čtyři v noci
    english: at 3:15 am
  03:30:
    target: na půl čtvrté v noci
    english: at 3:30 am
  03:45:
    target: na tři čtvrtě na čtyři v noci
    english: at 3:45 am
  04:00:
    target: na čtvrtou ráno
    english: at 4 am
  04:15:
    target: na čtvrt na pět ráno
    english: at 4:15 am
  04:30:
    target: na půl páté ráno
    english: at 4:30 am
  04:45:
    target: na tři čtvrtě na pět ráno
    english: at 4:45 am
  05:00:
    target: na pátou ráno
    english: at 5 am
  05:15:
    target: na čtvrt na šest ráno
    english: at 5:15 am
  05:30:
    target: na půl šesté ráno
    english: at 5:30 am
  05:45:
    target: na tři čtvrtě na šest ráno
    english: at 5:45 am
  06:00:
    target: na šestou ráno
    english: at 6 am
  06:15:
    target: na čtvrt na sedm ráno
    english: at 6:15 am
  06:30:
    target: na půl sedmé ráno
    english: at 6:30 am
  06:45:
    target: na tři čtvrtě na sedm ráno
    english: at 6:45 am
  07:00:
    target: na sedmou ráno
    english: at 7 am
  07:15:
    target: na čtvrt na osm ráno
    english: at 7:15 am
  07:30:
    target: na půl osmé ráno
    english: at 7:30 am
  07:45:
    target: na tři čtvrtě na osm ráno
    english: at 7:45 am
  08:00:
    target: na osmou ráno
    english: at 8 am
  08:15:
    target: na čtvrt na devět ráno
    english: at 8:15 am
  08:30:
    target: na půl deváté ráno
    english: at 8:30 am
  08:45:
    target: na tři čtvrtě na devět ráno
    english: at 8:45 am
  09:00:
    target: na devátou dopoledne
    english: at 9 am
  09:15:
    target: na čtvrt na deset dopoledne
    english: at 9:15 am
  09:30:
    target: na půl desáté dopoledne
    english: at 9:30 am
  09:45:
    target: na tři čtvrtě na deset dopoledne
    english: at 9:45 am
  10:00:
    target: na desátou dopoledne
    english: at 10 am
  10:15:
    target: na čtvrt na jedenáct dopoledne
    english: at 10:15 am
  10:30:
    target: na půl jedenácté dopoledne
    english: at 10:30 am
  10:45:
    target: na tři čtvrtě na jedenáct dopoledne
    english: at 10:45 am
  11:00:
    target: na jedenáctou dopoledne
    english: at 11 am
  11:15:
    target: na čtvrt na dvanáct dopoledne
    english: at 11:15 am
  11:30:
    target: na půl dvanácté dopoledne
    english: at 11:30 am
  11:45:
    target: na tři čtvrtě na dvanáct dopoledne
    english: at 11:45 am
  12:00:
    target: na poledne
    english: at midday
  12:15:
    target: na čtvrt na jednu odpoledne
    english: at 12:15 pm
  12:30:
    target: na půl jedné odpoledne
    english: at 12:30 pm
  12:45:
    target: na tři čtvrtě na jednu odpoledne
    english: at 12:45 pm
  13:00:
    target: na jednu hodinu odpoledne
    english: at 1 pm
  13:15:
    target: na čtvrt na dvě odpoledne
    english: at 1:15 pm
  13:30:
    target: na půl druhé odpoledne
    english: at 1:30 pm
  13:45:
    target: na tři čtvrtě na dvě odpoledne
    english: at 1:45 pm
  14:00:
    target: na druhou odpoledne
    english: at 2 pm
  14:15:
    target: na čtvrt na tři odpoledne
    english: at 2:15 pm
  14:30:
    target: na půl třetí odpoledne
    english: at 2:30 pm
  14:45:
    target: na tři čtvrtě na tři odpoledne
    english: at 2:45 pm
  15:00:
    target: na třetí odpoledne
    english: at 3 pm
  15:15:
    target: na čtvrt na čtyři odpoledne
    english: at 3:15 pm
  15:30:
    target: na půl čtvrté odpoledne
    english: at 3:30 pm
  15:45:
    target: na tři čtvrtě na čtyři odpoledne
    english: at 3:45 pm
  16:00:
    target: na čtvrtou odpoledne
    english: at 4 pm
  16:15:
    target: na čtvrt na pět odpoledne
    english: at 4:15 pm
  16:30:
    target: na půl páté odpoledne
    english: at 4:30 pm
  16:45:
    target: na tři čtvrtě na pět odpoledne
    english: at 4:45 pm
  17:00:
    target: na pátou odpoledne
    english: at 5 pm
  17:15:
    target: na čtvrt na šest odpoledne
    english: at 5:15 pm
  17:30:
    target: na půl šesté odpoledne
    english: at 5:30 pm
  17:45:
    target: na tři čtvrtě na šest odpoledne
    english: at 5:45 pm
  18:00:
    target: na šestou večer
    english: at 6 pm
  18:15:
    target: na čtvrt na sedm večer
    english: at 6:15 pm
  18:30:
    target: na půl sedmé večer
    english: at 6:30 pm
  18:45:
    target: na tři čtvrtě na sedm večer
    english: at 6:45 pm
  19:00:
    target: na sedmou večer
    english: at 7 pm
  19:15:
    target: na čtvrt na osm večer
    english: at 7:15 pm
  19:30:
    target: na půl osmé večer
    english: at 7:30 pm
  19:45:
    target: na tři čtvrtě na osm večer
    english: at 7:45 pm
  20:00:
    target: na osmou večer
    english: at 8 pm
  20:15:
    target: na čtvrt na devět večer
    english: at 8:15 pm
  20:30:
    target: na půl deváté večer
    english: at 8:30 pm
  20:45:
    target: na tři čtvrtě na devět večer
    english: at 8:45 pm
  21:00:
    target: na devátou večer
    english: at 9 pm
  21:15:
    target: na čtvrt na deset večer
    english: at 9:15 pm
  21:30:
    target: na půl desáté večer
    english: at 9:30 pm
  21:45:
    target: na tři čtvrtě na deset večer
    english: at 9:45 pm
  22:00:
    target: na desátou večer
    english: at 10 pm
  22:15:
    target: na čtvrt na jedenáct večer
    english: at 10:15 pm
  22:30:
    target: na půl jedenácté večer
    english: at 10:30 pm
  22:45:
    target: na tři čtvrtě na jedenáct večer
    english: at 10:45 pm
  23:00:
    target: na jedenáctou v noci
    english: at 11 pm
  23:15:
    target: na čtvrt na dvanáct v noci
    english: at 11:15 pm
  23:30:
    target: na půl dvanácté v noci
    english: at 11:30 pm
  23:45:
    target: na tři čtvrtě na dvanáct v noci
    english: at 11:45 pm
