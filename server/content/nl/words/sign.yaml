Doors and buildings:
  ingang:
    target: Ingang
    english: Entrance
  uitgang:
    target: Uitgang
    english: Exit
  nooduitgang:
    target: Nooduitgang
    english: Emergency exit
  duwen:
    target: Duwen
    english: Push
  trekken:
    target: Trekken
    english: Pull
  geen_toegang:
    target: Geen toegang
    english: No entry
  verboden_toegang:
    target: Verboden toegang
    english: Entry forbidden
  alleen_personeel:
    target: Alleen personeel
    english: Staff only
  prive:
    target: Privé
    english: Private
  heren:
    target: Heren
    english: Men
    description: Toilet doors may show just H.
  dames:
    target: Dames
    english: Women
    description: Toilet doors may show just D.
  bezet:
    target: Bezet
    english: Occupied
  vrij:
    target: Vrij
    english: Free, vacant
  begane_grond:
    countryCodes: [NL]
    target: Begane grond
    english: Ground floor
    description: BG in a lift.
  gelijkvloers:
    countryCodes: [BE]
    target: Gelijkvloers
    english: Ground floor
    description: Usually 0 in a lift.
  verdieping:
    target: Verdieping
    english: Floor
  kelder:
    target: Kelder
    english: Basement
  buiten_gebruik:
    target: Buiten gebruik
    english: Out of order
  defect:
    target: Defect
    english: Broken
  hier_aanbellen:
    target: Hier aanbellen
    english: Ring here
  onthaal:
    countryCodes: [BE]
    target: Onthaal
    english: Reception
  balie:
    target: Balie
    english: Desk, counter
  garderobe:
    target: Garderobe
    english: Cloakroom
  vestiaire:
    countryCodes: [BE]
    target: Vestiaire
    english: Cloakroom
  niet_aanraken:
    target: Niet aanraken
    english: Do not touch
  verboden_te_roken:
    target: Verboden te roken
    english: No smoking
  kluisjes:
    target: Kluisjes
    english: Lockers
Opening hours and shops:
  geopend:
    target: Geopend
    english: Open
  gesloten:
    target: Gesloten
    english: Closed
  openingstijden:
    target: Openingstijden
    english: Opening hours
    description: Ma, di, wo, do, vr, za and zo are Monday to Sunday.
  openingsuren:
    countryCodes: [BE]
    target: Openingsuren
    english: Opening hours
  sluitingsdag:
    target: Sluitingsdag
    english: Weekly closing day
  jaarlijks_verlof:
    countryCodes: [BE]
    target: Jaarlijks verlof
    english: Annual holiday
    description: The business is closed for the dates shown.
  feestdagen:
    target: Feestdagen
    english: Public holidays
  op_afspraak:
    target: Op afspraak
    english: By appointment
  koopavond:
    countryCodes: [NL]
    target: Koopavond
    english: Late-night shopping
  koopzondag:
    target: Koopzondag
    english: Sunday opening
  kassa:
    target: Kassa
    english: Till, ticket desk
  alleen_pinnen:
    countryCodes: [NL]
    target: Alleen pinnen
    english: Cards only
    description: No cash is taken.
  enkel_bancontact:
    countryCodes: [BE]
    target: Enkel Bancontact
    english: Belgian debit cards only
    description: Ask whether your card works before you order.
  aanbieding:
    target: Aanbieding
    english: Special offer
  korting:
    target: Korting
    english: Discount
  uitverkoop:
    target: Uitverkoop
    english: Sale
  solden:
    countryCodes: [BE]
    target: Solden
    english: Sale
  uitverkocht:
    target: Uitverkocht
    english: Sold out
  statiegeld:
    countryCodes: [NL]
    target: Statiegeld
    english: Deposit
    description: Return the container to get it back.
  leeggoed:
    countryCodes: [BE]
    target: Leeggoed
    english: Returnable empties
    description: Return the bottle to get the deposit back.
  paskamers:
    target: Paskamers
    english: Fitting rooms
  zelfbediening:
    target: Zelfbediening
    english: Self-service
  gereserveerd:
    target: Gereserveerd
    english: Reserved
  afhalen:
    target: Afhalen
    english: Takeaway, collection
  frituur:
    target: Frituur
    english: Chip shop
  coffeeshop:
    countryCodes: [NL]
    target: Coffeeshop
    english: Cannabis shop
    description: Adults only; for coffee, look for a café.
Stations and stops:
  vertrek:
    target: Vertrek
    english: Departures
  aankomst:
    target: Aankomst
    english: Arrivals
  spoor:
    target: Spoor
    english: Platform
    description: The letters a and b, where shown, mark different parts of one platform.
  perron:
    target: Perron
    english: Platform, bus stand
  spoorwijziging:
    target: Spoorwijziging
    english: Platform change
  vertraging:
    target: Vertraging
    english: Delay
    description: Shown as +5, +10 and so on, in minutes.
  rijdt_niet:
    target: Rijdt niet
    english: Cancelled
  afgeschaft:
    countryCodes: [BE]
    target: Afgeschaft
    english: Cancelled
  niet_instappen:
    target: Niet instappen
    english: Do not board
  vervangend_vervoer:
    target: Vervangend vervoer
    english: Replacement transport
  werkzaamheden:
    target: Werkzaamheden
    english: Roadworks, engineering works
  overstappen:
    target: Overstappen
    english: Change here
  inchecken:
    countryCodes: [NL]
    target: Inchecken
    english: Tap in
    description: Hold your card to the reader before you travel.
  uitchecken:
    countryCodes: [NL]
    target: Uitchecken
    english: Tap out
    description: Use the same card that you tapped in with.
  toeslag:
    target: Toeslag
    english: Supplement
    description: Pay it before boarding.
  stilte:
    target: Stilte
    english: Silence
    description: No talking or phone calls in this carriage.
  halte:
    target: Halte
    english: Stop
  halte_vervalt:
    target: Halte vervalt
    english: Stop not in use
    description: Look for a temporary stop nearby.
  halte_niet_bediend:
    countryCodes: [BE]
    target: Halte niet bediend
    english: Stop not served
    description: Look for a temporary stop nearby.
  geen_dienst:
    target: Geen dienst
    english: Not in service
  loket:
    target: Loket
    english: Ticket window
  bagagekluizen:
    target: Bagagekluizen
    english: Luggage lockers
  gevonden_voorwerpen:
    target: Gevonden voorwerpen
    english: Lost property
  noodrem:
    target: Noodrem
    english: Emergency brake
  fietsenstalling:
    target: Fietsenstalling
    english: Cycle parking
  vervangbus:
    countryCodes: [BE]
    target: Vervangbus
    english: Rail replacement bus
  snelbus:
    countryCodes: [NL]
    target: Snelbus
    english: Express bus
    description: When it replaces a train, it skips the smaller stations.
  stopbus:
    countryCodes: [NL]
    target: Stopbus
    english: Stopping rail replacement bus
    description: It also serves the smaller stations.
  gewijzigde_samenstelling:
    target: Gewijzigde samenstelling
    english: Changed train formation
    description: The number or order of carriages has changed, so check where yours stops.
  voorste_treindeel:
    target: Voorste treindeel
    english: Front part of the train
    description: The train may divide, so check the destination shown on your carriage.
  achterste_treindeel:
    target: Achterste treindeel
    english: Rear part of the train
    description: The train may divide, so check the destination shown on your carriage.
Roads and parking:
  fietspad:
    target: Fietspad
    english: Cycle path
    description: Do not walk or stand on it.
  voetgangers:
    target: Voetgangers
    english: Pedestrians
  fietsers_afstappen:
    target: Fietsers afstappen
    english: Cyclists dismount
  fietsstraat:
    target: Fietsstraat
    english: Cycle street
    description: Drive slowly behind the cyclists.
  fietszone:
    countryCodes: [BE]
    target: Fietszone
    english: Cycle zone
    description: Cars must not overtake cyclists.
  geen_fietsen_plaatsen:
    target: Geen fietsen plaatsen
    english: Do not park bikes here
    description: They may be removed.
  uitgezonderd:
    target: Uitgezonderd
    english: Except
    description: The sign above does not apply to those named.
  eenrichtingsverkeer:
    target: Eenrichtingsverkeer
    english: One-way traffic
  doorgaand_verkeer:
    target: Doorgaand verkeer
    english: Through traffic
  bestemmingsverkeer:
    countryCodes: [NL]
    target: Bestemmingsverkeer
    english: Access only
  plaatselijk_verkeer:
    countryCodes: [BE]
    target: Plaatselijk verkeer
    english: Local traffic
  omleiding:
    target: Omleiding
    english: Diversion
  wegomlegging:
    countryCodes: [BE]
    target: Wegomlegging
    english: Diversion
  afrit:
    target: Afrit
    english: Motorway exit
  file:
    target: File
    english: Traffic jam
  ritsen:
    target: Ritsen
    english: Merge in turn
  drempels:
    target: Drempels
    english: Speed bumps
  trajectcontrole:
    target: Trajectcontrole
    english: Average speed check
  spitsstrook:
    target: Spitsstrook
    english: Rush-hour lane
    description: Use it only when the signs show that it is open.
  doodlopende_weg:
    target: Doodlopende weg
    english: Dead end
  betaald_parkeren:
    countryCodes: [NL]
    target: Betaald parkeren
    english: Paid parking
  betalend_parkeren:
    countryCodes: [BE]
    target: Betalend parkeren
    english: Paid parking
  vergunninghouders:
    countryCodes: [NL]
    target: Vergunninghouders
    english: Permit holders only
  bewoners:
    target: Bewoners
    english: Residents
    description: Parking here needs a resident’s permit.
  blauwe_zone:
    target: Blauwe zone
    english: Disc parking
    description: Display a parking disc showing when you arrived.
  wegsleepregeling:
    countryCodes: [NL]
    target: Wegsleepregeling
    english: Tow-away zone
  uitrit_vrijlaten:
    target: Uitrit vrijlaten
    english: Keep exit clear
  laden_en_lossen:
    target: Laden en lossen
    english: Loading only
  milieuzone:
    countryCodes: [NL]
    target: Milieuzone
    english: Low-emission zone
    description: Older diesel vehicles may not enter.
  lage_emissiezone:
    countryCodes: [BE]
    target: Lage-emissiezone
    english: Low-emission zone
    description: Check online whether your car may enter or needs registering.
  vol:
    target: Vol
    english: Full
  volzet:
    countryCodes: [BE]
    target: Volzet
    english: Full
Machines:
  pas_invoeren:
    target: Pas invoeren
    english: Insert card
  pincode:
    target: Pincode
    english: PIN
  bevestigen:
    target: Bevestigen
    english: Confirm
  annuleren:
    target: Annuleren
    english: Cancel
  even_geduld:
    target: Even geduld
    english: Please wait
  betaling_geslaagd:
    target: Betaling geslaagd
    english: Payment successful
  betaling_mislukt:
    target: Betaling mislukt
    english: Payment failed
  saldo_te_laag:
    target: Saldo te laag
    english: Balance too low
  kenteken:
    countryCodes: [NL]
    target: Kenteken
    english: Number plate
    description: Type it in without spaces.
  nummerplaat:
    target: Nummerplaat
    english: Number plate
  storing:
    target: Storing
    english: Fault
  gepast_betalen:
    target: Gepast betalen
    english: Exact money only
Warnings and health:
  let_op:
    target: Let op
    english: Attention
  gevaar:
    target: Gevaar
    english: Danger
  levensgevaarlijk:
    target: Levensgevaarlijk
    english: Danger of death
  pas_op_glad:
    target: Pas op, glad
    english: Caution, slippery
  verboden_te_zwemmen:
    target: Verboden te zwemmen
    english: No swimming
  gevaarlijke_stroming:
    target: Gevaarlijke stroming
    english: Dangerous current
  onbewaakte_zone:
    countryCodes: [BE]
    target: Onbewaakte zone
    english: No lifeguards
    description: Swimming is forbidden here.
  blauwalg:
    target: Blauwalg
    english: Blue-green algae
    description: Keep people and dogs out of the water.
  geen_drinkwater:
    target: Geen drinkwater
    english: Not drinking water
  honden_aan_de_lijn:
    target: Honden aan de lijn
    english: Dogs on a lead
  pas_op_voor_zakkenrollers:
    target: Pas op voor zakkenrollers
    english: Beware of pickpockets
  spoedeisende_hulp:
    countryCodes: [NL]
    target: Spoedeisende hulp
    english: Accident and emergency
  spoedgevallen:
    countryCodes: [BE]
    target: Spoedgevallen
    english: Accident and emergency
  huisartsenpost:
    countryCodes: [NL]
    target: Huisartsenpost
    english: Out-of-hours GP
    description: Ring before you go.
  wachtpost:
    countryCodes: [BE]
    target: Wachtpost
    english: Out-of-hours GP
    description: Ring 1733 first.
  dienstapotheek:
    countryCodes: [NL]
    target: Dienstapotheek
    english: Duty pharmacy
  apotheek_van_wacht:
    countryCodes: [BE]
    target: Apotheek van wacht
    english: Duty pharmacy
  ehbo:
    target: EHBO
    english: First aid
  brandblusser:
    target: Brandblusser
    english: Fire extinguisher
Labels:
  ten_minste_houdbaar_tot:
    target: Ten minste houdbaar tot
    english: Best before
    description: Often shortened to THT.
  te_gebruiken_tot:
    target: Te gebruiken tot
    english: Use by
    description: Do not eat it after this date.
  gekoeld_bewaren:
    target: Gekoeld bewaren
    english: Keep refrigerated
  ingredienten:
    target: Ingrediënten
    english: Ingredients
    description: Allergens are usually in bold.
  bevat:
    target: Bevat
    english: Contains
  kan_sporen_bevatten_van:
    target: Kan sporen bevatten van
    english: May contain traces of
  glutenvrij:
    target: Glutenvrij
    english: Gluten-free
  lactosevrij:
    target: Lactosevrij
    english: Lactose-free
    description: It can still contain milk protein.
  biologisch:
    target: Biologisch
    english: Organic
  halfvolle_melk:
    target: Halfvolle melk
    english: Semi-skimmed milk
  bijsluiter:
    target: Bijsluiter
    english: Patient leaflet
  niet_om_in_te_nemen:
    target: Niet om in te nemen
    english: Not to be swallowed
  voor_uitwendig_gebruik:
    target: Voor uitwendig gebruik
    english: For external use
  schudden_voor_gebruik:
    target: Schudden voor gebruik
    english: Shake before use
  kan_het_reactievermogen_verminderen:
    target: Kan het reactievermogen verminderen
    english: May slow your reactions
    description: Ask the pharmacist before you drive or cycle.
  buiten_bereik_van_kinderen_houden:
    target: Buiten bereik van kinderen houden
    english: Keep out of reach of children
Hotels:
  receptie:
    target: Receptie
    english: Reception
  toeristenbelasting:
    target: Toeristenbelasting
    english: Tourist tax
    description: It may be charged on top of the room price.
  verblijfsbelasting:
    countryCodes: [BE]
    target: Verblijfsbelasting
    english: Tourist tax
    description: It may be charged on top of the room price.
  ontbijt_inbegrepen:
    target: Ontbijt inbegrepen
    english: Breakfast included
  bagageruimte:
    target: Bagageruimte
    english: Luggage room
  niet_storen:
    target: Niet storen
    english: Do not disturb
