name: Ghent
localName: Gent
countryCode: BE
position: [51.0543, 3.725]
radiusKm: 10
venues:
  gravensteen:
    name: Gravensteen
    englishName: Castle of the Counts
    kind: Castle
    scenario: museum
    position: [51.0573, 3.7207]
    note: >-
      Take the deliberately comic audio guide at the gate of the Castle of the Counts, and ask for “Engels”. The route is one-way, up spiral
      stairs and along open walls. Leave pushchairs below and keep children beside you.
    phrases:
      funny-audio-guide:
        target: Is de grappige audiogids er in het Engels?
        english: Does the funny audio guide come in English?
        responses:
          - target: Ja, en even grappig.
            meaning: Yes, and it’s just as funny.
          - target: Ja, die is inbegrepen in de prijs.
            meaning: Yes, it’s included.
      go-battlements:
        target: Mogen we op de kantelen?
        english: May we go on the battlements?
        responses:
          - target: Ja, hou de kinderen bij de hand.
            meaning: Yes, hold the children’s hands.
          - target: Niet bij onweer.
            meaning: Not in a thunderstorm.
      leave-pushchair:
        target: Kan de buggy beneden blijven terwijl we de burcht bezoeken?
        english: Can the pushchair stay down here while we visit the castle?
        responses:
          - target: Ja, zet hem maar aan het onthaal.
            meaning: Yes, just leave it at reception.
          - target: Ja, doe dat maar, want er zijn veel trappen.
            meaning: Yes, do, as there are a lot of stairs.
      students-really-occupy:
        isSmallTalk: true
        target: Hebben studenten de burcht echt bezet?
        english: Did students really occupy the castle?
        responses:
          - target: Ja, uit protest tegen de bierprijs.
            meaning: Yes, in protest at the price of beer.
          - target: Ja, dat vieren ze nog elk jaar.
            meaning: Yes, they still celebrate it every year.
      which-count-built:
        isSmallTalk: true
        target: Welke graaf heeft dit gebouwd?
        english: Which count built this?
        responses:
          - target: Filips van de Elzas.
            meaning: Philip of Alsace.
          - target: Dat hoort u bij het eerste nummer.
            meaning: You’ll hear that at the first stop.
  sint-baafskathedraal:
    name: Sint-Baafskathedraal
    englishName: St Bavo’s Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [51.053, 3.7271]
    note: >-
      The cathedral is free, but the Van Eycks’ altarpiece needs a timed ticket. Ask for “het Lam Gods”, as nobody here calls it the Ghent
      Altarpiece, and check whether panels are away for restoration. Keep your voice low in front of it.
    phrases:
      ticket-ghent-altarpiece:
        target: Een ticket voor het Lam Gods, alstublieft.
        english: A ticket for the Ghent Altarpiece, please.
        responses:
          - target: Met of zonder de virtuele tour?
            meaning: With or without the virtual tour?
          - target: Er is pas plaats om drie uur.
            meaning: There’s no space until three.
      all-panels-moment:
        target: Zijn alle panelen nu te zien?
        english: Are all the panels on view at the moment?
        responses:
          - target: Enkele worden gerestaureerd.
            meaning: A few are being restored.
          - target: Ja, op het gestolen paneel na.
            meaning: Yes, all but the stolen one.
      visit-start-crypt:
        target: Begint het bezoek in de crypte?
        english: Does the visit start in the crypt?
        responses:
          - target: Ja, daar krijgt u de bril.
            meaning: Yes, you get the headset there.
          - target: U mag ook meteen naar het altaarstuk.
            meaning: You can also go straight to the altarpiece.
      were-just-judges:
        isSmallTalk: true
        target: Zijn de Rechtvaardige Rechters ooit teruggevonden?
        english: Were The Just Judges ever found?
        responses:
          - target: Nee, u ziet een kopie.
            meaning: No, you’re seeing a copy.
          - target: Nee, heel Gent zoekt nog.
            meaning: No, all Ghent is still looking.
  belfort-van-gent:
    name: Belfort van Gent
    englishName: Belfry of Ghent
    kind: Tower
    scenario: attraction
    position: [51.0536, 3.7249]
    note: >-
      Enter the belfry through the Cloth Hall, the “Lakenhalle”. Ask at the desk about the lift, which starts only after a flight of stairs.
      The gallery at the top is very narrow, so move round the same way as everyone else.
    phrases:
      lift-go-right:
        target: Gaat de lift tot aan de omloop?
        english: Does the lift go right to the gallery?
        responses:
          - target: Bijna, daarna zijn het nog een paar treden.
            meaning: Nearly; a few steps remain.
          - target: Ja, maar eerst moet u een trap op.
            meaning: Yes, but there’s a staircase first.
      where-old-dragon:
        target: Waar staat de oude draak?
        english: Where’s the old dragon?
        responses:
          - target: Binnen, op de eerste verdieping.
            meaning: Inside, on the first floor.
          - target: Die op de spits is nieuwer.
            meaning: The one on the spire is newer.
      when-carillon-drum:
        target: Wanneer draait de speeltrommel?
        english: When does the carillon drum turn?
        responses:
          - target: Elk kwartier.
            meaning: Every quarter of an hour.
          - target: Blijf even staan, het is bijna zover.
            meaning: Stay a moment, it’s nearly time.
      which-bell-roland:
        isSmallTalk: true
        target: Welke klok is Roeland?
        english: Which bell is Roland?
        responses:
          - target: De grote stormklok.
            meaning: The great alarm bell.
          - target: De gebarsten klok hangt buiten.
            meaning: The cracked one hangs outside.
  museum-voor-schone-kunsten:
    name: Museum voor Schone Kunsten
    englishName: Museum of Fine Arts Ghent
    scenario: museum
    position: [51.0381, 3.724]
    note: >-
      Ask for “het MSK”, letter by letter, to avoid being sent to the SMAK opposite. Take a plan at the desk, as rooms go by both numbers
      and letters. If restorers are working behind the glass, watch without tapping or using flash.
    phrases:
      ghent-altarpiece-still:
        target: Wordt hier nog aan het Lam Gods gewerkt?
        english: Is the Ghent Altarpiece still being worked on here?
        responses:
          - target: Kijk maar achter het glas.
            meaning: Have a look behind the glass.
          - target: Die fase is afgerond.
            meaning: That phase is finished.
      where-bosch-christ:
        target: Waar hangt de Kruisdraging van Bosch?
        english: Where’s Bosch’s Christ Carrying the Cross?
        responses:
          - target: In de eerste zalen, rechts.
            meaning: In the first rooms, on the right.
          - target: Vlak bij zijn Hiëronymus.
            meaning: Close to his St Jerome.
      looking-painters-river:
        target: Ik zoek de schilders van de Leie.
        english: I’m looking for the painters of the River Lys.
        responses:
          - target: In de andere vleugel.
            meaning: In the other wing.
          - target: Emile Claus? Volg mij maar.
            meaning: Emile Claus? Follow me.
      where-minne-kneeling:
        target: Waar staan de knielende jongens van Minne?
        english: Where are Minne’s kneeling youths?
        responses:
          - target: Bij de kunst van rond negentienhonderd.
            meaning: With the art from around 1900.
          - target: Er staat ook een fontein in de stad.
            meaning: There’s a fountain in town too.
  smak:
    name: SMAK
    localName: S.M.A.K.
    scenario: museum
    position: [51.038, 3.7227]
    note: >-
      Say the initials of the contemporary art museum as one word, “smak”. Displays change completely, so ask at the desk what is on before
      paying. Some works may be walked through and others not; check with an attendant first.
    phrases:
      anything-panamarenko-show:
        target: Is er werk van Panamarenko te zien?
        english: Is there anything by Panamarenko on show?
        responses:
          - target: Nu niet, het zit in het depot.
            meaning: Not now, it’s in storage.
          - target: Ik kijk het voor u na.
            meaning: I’ll check for you.
      broodthaers-pot-mussels:
        target: Hebt u de mosselpot van Broodthaers?
        english: Do you have Broodthaers’s pot of mussels?
        responses:
          - target: Ja, die is van ons.
            meaning: Yes, that’s ours.
          - target: Ja, maar die wordt vaak uitgeleend.
            meaning: Yes, but it’s often out on loan.
      walk-through-installation:
        target: Mag ik door deze installatie lopen?
        english: May I walk through this installation?
        responses:
          - target: Ja, dat is de bedoeling.
            meaning: Yes, that’s the idea.
          - target: Nee, enkel eromheen.
            meaning: No, only round it.
      who-was-jan:
        isSmallTalk: true
        target: Wie was Jan Hoet?
        english: Who was Jan Hoet?
        responses:
          - target: Onze eerste directeur.
            meaning: Our first director.
          - target: De stichter, het plein is naar hem genoemd.
            meaning: The founder; the square is named after him.
  stam:
    name: STAM
    englishName: Ghent City Museum
    scenario: museum
    position: [51.044, 3.7175]
    matchRadiusM: 100
    note: >-
      The city museum in the old Bijloke abbey begins with a huge aerial photograph that you walk on. Put on shoe covers if they are
      offered, and ask an attendant to help you find your street. Follow the “parcours” signs round the cloister.
    phrases:
      how-abbey-refectory:
        target: Hoe kom ik in de refter van de abdij?
        english: How do I get to the abbey refectory?
        responses:
          - target: Via de kloostergang.
            meaning: Along the cloister.
          - target: Halfweg het parcours.
            meaning: Halfway round the route.
      where-hotel-aerial:
        target: Waar ligt mijn hotel op de luchtfoto?
        english: Where’s my hotel on the aerial photo?
        responses:
          - target: Zoek eerst de drie torens.
            meaning: Find the three towers first.
          - target: U staat er bijna op.
            meaning: You’re almost standing on it.
      children-build-white:
        target: Mogen de kinderen met de witte blokjes bouwen?
        english: May the children build with the white bricks?
        responses:
          - target: Ja, zo hoog ze willen.
            meaning: Yes, as high as they like.
          - target: Ja, volwassenen ook.
            meaning: Yes, adults too.
      why-ghent-people:
        isSmallTalk: true
        target: Waarom heten Gentenaars stroppendragers?
        english: Why are Ghent people called noose-wearers?
        responses:
          - target: Door een straf van keizer Karel.
            meaning: Because of a punishment by Charles V.
          - target: Dat was een straf, maar nu zijn we er fier op.
            meaning: It was a punishment, but now we’re proud of it.
  huis-van-alijn:
    name: Huis van Alijn
    englishName: House of Alijn
    scenario: museum
    position: [51.0574, 3.7236]
    note: >-
      These whitewashed almshouses display everyday life in Flanders. Go through the gate on the Kraanlei and ask at the desk for
      information in English. For just a drink, ask for the pub on the “binnenkoer”, the courtyard.
    phrases:
      when-pierke-puppet:
        target: Wanneer speelt Pierke in het poppentheater?
        english: When is Pierke on at the puppet theatre?
        responses:
          - target: Meestal op zaterdag.
            meaning: Usually on Saturdays.
          - target: Deze week niet, en het is in het Gents.
            meaning: Not this week, and it’s in Ghent dialect.
      just-go-pub:
        target: Kan ik ook enkel iets drinken in het café op de binnenkoer?
        english: Can I just have a drink in the courtyard pub?
        responses:
          - target: Ja, zonder ticket.
            meaning: Yes, without a ticket.
          - target: Dat gaat straks pas open.
            meaning: It doesn’t open until later.
      who-lived-these:
        isSmallTalk: true
        target: Wie woonden er in deze huisjes?
        english: Who lived in these little houses?
        responses:
          - target: Arme bejaarden.
            meaning: Poor elderly people.
          - target: Armen en zieken, het was een godshuis.
            meaning: The poor and the sick; it was an almshouse.
      those-home-movies:
        isSmallTalk: true
        target: Zijn die familiefilmpjes echt?
        english: Are those home movies real?
        responses:
          - target: Ja, allemaal geschonken.
            meaning: Yes, all donated.
          - target: Ja, van gewone Vlaamse gezinnen.
            meaning: Yes, from ordinary Flemish families.
  industriemuseum:
    name: Industriemuseum
    englishName: Museum of Industry
    scenario: museum
    position: [51.0597, 3.7292]
    note: >-
      Older locals still call this former cotton mill the MIAT. Take the lift to the top floor and work down. Ask at the desk when the looms
      or presses will run, and keep hands and scarves clear while they do.
    phrases:
      looms-running-today:
        target: Draaien de weefgetouwen vandaag?
        english: Are the looms running today?
        responses:
          - target: Ja, en dat maakt veel lawaai.
            meaning: Yes, and it’s very noisy.
          - target: Enkel als de vrijwilligers er zijn.
            meaning: Only when the volunteers are in.
      where-smuggled-spinning:
        target: Waar staat de gesmokkelde spinmachine?
        english: Where’s the smuggled spinning machine?
        responses:
          - target: Boven, die van Lieven Bauwens.
            meaning: Upstairs, Lieven Bauwens’s one.
          - target: Bij het begin van de expo.
            meaning: At the start of the exhibition.
      were-those-towels:
        isSmallTalk: true
        target: Zijn die handdoeken hier geweven?
        english: Were those towels woven here?
        responses:
          - target: Ja, op onze eigen machines.
            meaning: Yes, on our own machines.
          - target: Deze met de streep wel.
            meaning: The striped ones were.
      children-work-mill:
        isSmallTalk: true
        target: Werkten er kinderen in deze fabriek?
        english: Did children work in this mill?
        responses:
          - target: Ja, dat was toen heel gewoon.
            meaning: Yes, it was quite normal then.
          - target: Daar gaat het volgende deel over.
            meaning: The next section is about that.
  sint-pietersabdij:
    name: Sint-Pietersabdij
    englishName: St Peter’s Abbey
    kind: Abbey
    scenario: museum
    position: [51.042, 3.7268]
    matchRadiusM: 100
    note: >-
      Exhibitions at this Benedictine abbey are ticketed separately, so say at the desk which you want. Ask for the “abdijtuin” to reach the
      quiet garden behind. Students picnic on its grass, but leave the vines and ruins alone.
    phrases:
      how-into-abbey:
        target: Hoe geraak ik in de abdijtuin?
        english: How do I get into the abbey garden?
        responses:
          - target: Door de poort en dan naar beneden.
            meaning: Through the gate and then down.
          - target: Rechts van het gebouw, hij is gratis.
            meaning: To the right of the building; it’s free.
      monks-old-dining:
        target: Is de oude eetzaal van de monniken open?
        english: Is the monks’ old dining hall open?
        responses:
          - target: Met de tour wel.
            meaning: With the tour, yes.
          - target: Er is vandaag een receptie.
            meaning: There’s a reception today.
      domed-church-part:
        target: Hoort de koepelkerk bij het bezoek?
        english: Is the domed church part of the visit?
        responses:
          - target: Die heeft een eigen ingang.
            meaning: It has its own entrance.
          - target: Nee, daar kunt u vrij binnen.
            meaning: No, you can go in there freely.
      wine-made-those:
        isSmallTalk: true
        target: Wordt er wijn gemaakt van die druiven?
        english: Is wine made from those grapes?
        responses:
          - target: Ja, een klein beetje.
            meaning: Yes, a little.
          - target: Ja, maar hij is niet te koop.
            meaning: Yes, but it isn’t for sale.
  museum-dr-guislain:
    name: Museum Dr. Guislain
    scenario: museum
    position: [51.0675, 3.7035]
    matchRadiusM: 120
    note: >-
      This museum of psychiatry and outsider art is in a nineteenth-century asylum. Patients are still cared for on the site, so do not
      photograph people.
    phrases:
      old-treatments-upsetting:
        target: Zijn de oude behandelingen schokkend om te zien?
        english: Are the old treatments upsetting to see?
        responses:
          - target: Soms wel, neem gerust pauze.
            meaning: Sometimes; do take a break.
          - target: Ik zeg u welke zaal u best overslaat.
            meaning: I’ll tell you which room to skip.
      where-art-made:
        target: Waar hangt de kunst van patiënten?
        english: Where’s the art made by patients?
        responses:
          - target: In de oude slaapzalen.
            meaning: In the old dormitories.
          - target: Verspreid over het museum.
            meaning: Throughout the museum.
      still-hospital:
        isSmallTalk: true
        target: Is dit nog altijd een ziekenhuis?
        english: Is this still a hospital?
        responses:
          - target: Een deel van de site wel.
            meaning: Part of the site is.
          - target: Ja, blijf dus op de route.
            meaning: Yes, so keep to the route.
      what-dr-guislain:
        isSmallTalk: true
        target: Wat heeft dokter Guislain veranderd?
        english: What did Dr Guislain change?
        responses:
          - target: Hij heeft de kettingen afgeschaft.
            meaning: He did away with the chains.
          - target: Hij behandelde patiënten als mensen.
            meaning: He treated patients as people.
  sint-niklaaskerk:
    name: Sint-Niklaaskerk
    englishName: St Nicholas’ Church
    kind: Church
    scenario: place_of_worship
    position: [51.054, 3.7229]
    note: >-
      This grey-blue Gothic church is the first of Ghent’s three towers. Walk in quietly, and stand under the tower to see the light come
      down. A coin in the “offerblok”, the donation box, helps its long restoration.
    phrases:
      french-organ-heard:
        target: Wordt het Franse orgel vandaag bespeeld?
        english: Is the French organ being played today?
        responses:
          - target: Vandaag speelt er niemand.
            meaning: Nobody’s playing today.
          - target: Kijk eens op de affiche aan de ingang.
            meaning: Have a look at the poster by the entrance.
      where-see-three:
        target: Waar zie ik de drie torens op een rij?
        english: Where can I see the three towers in a row?
        responses:
          - target: Vanop de brug verderop.
            meaning: From the bridge up the road.
          - target: Loop over de Korenmarkt naar het water.
            meaning: Cross the Korenmarkt to the water.
      why-stone-so:
        isSmallTalk: true
        target: Waarom is de steen zo blauwgrijs?
        english: Why is the stone so blue-grey?
        responses:
          - target: Die komt uit Doornik.
            meaning: It comes from Tournai.
          - target: Dat is typisch voor de Scheldegotiek.
            meaning: It’s typical of Scheldt Gothic.
      light-come-through:
        isSmallTalk: true
        target: Valt het licht echt door de toren naar binnen?
        english: Does the light really come in through the tower?
        responses:
          - target: Ja, zoals bij een lantaarn.
            meaning: Yes, like a lantern.
          - target: Ga er eens onder staan.
            meaning: Go and stand under it.
  gent-sint-pieters:
    name: Gent-Sint-Pieters
    englishName: Ghent St Peter’s Station
    scenario: train_station
    position: [51.036, 3.7108]
    matchRadiusM: 220
    note: >-
      Ghent’s main station is about half an hour’s walk from the old centre. Take a tram, and tap your bank card once as you board.
    phrases:
      which-tram-goes:
        target: Welke tram gaat naar de Korenmarkt?
        pronunciation: WEL-kuh tram khaat naar duh KOH-ruhn-markt
        english: Which tram goes to the Korenmarkt?
        responses:
          - target: Tram één, normaal gezien.
            pronunciation: tram ayn nor-MAAL khuh-ZEEN
            meaning: Tram one, normally.
          - target: Er zijn werken, kijk op het bord.
            meaning: There are roadworks; check the board.
      dampoort-station-nearer:
        target: Ligt Dampoort dichter bij het centrum?
        english: Is Dampoort station nearer the centre?
        responses:
          - target: Een beetje, ja.
            meaning: A little, yes.
          - target: Ja, maar daar stoppen minder treinen.
            meaning: Yes, but fewer trains stop there.
      night-trains-during:
        target: Rijden er nachttreinen tijdens de Gentse Feesten?
        english: Are there night trains during the Ghent Festivities?
        responses:
          - target: Meestal zijn er extra ritten.
            meaning: There are usually extra services.
          - target: Niet in elke richting.
            meaning: Not in every direction.
      ostend-train-stop:
        target: Stopt de trein naar Oostende in Brugge?
        english: Does the Ostend train stop at Bruges?
        responses:
          - target: Ja, dat is de eerste halte.
            meaning: Yes, it’s the first stop.
          - target: Ja, binnen een halfuur bent u er.
            meaning: Yes, you’ll be there in half an hour.
  dulle-griet:
    name: Dulle Griet
    scenario: bar
    position: [51.0572, 3.725]
    note: >-
      Order a “Max” in its tall glass and the waiter will ask for a shoe as the deposit, then hoist it to the ceiling. You get it back when
      you return the glass. The beer is strong and the glass huge, so take your time.
    phrases:
      house-max:
        target: Een Max van het huis, alstublieft.
        english: A house Max, please.
        responses:
          - target: Blond of bruin?
            meaning: Blond or brown?
          - target: Dat is meer dan een liter, hoor.
            meaning: That’s more than a litre, mind.
      really-hand-over:
        target: Moet ik echt mijn schoen afgeven?
        english: Do I really have to hand over my shoe?
        responses:
          - target: Voor het grote glas wel.
            meaning: For the big glass, yes.
          - target: Ja, links of rechts, kies maar.
            meaning: Yes, left or right, you choose.
      glass-empty-shoe:
        target: Mijn glas is leeg, mag ik mijn schoen terug?
        english: My glass is empty. May I have my shoe back?
        responses:
          - target: Ik laat de mand zakken.
            meaning: I’ll lower the basket.
          - target: Welke is de uwe?
            meaning: Which one’s yours?
      where-cannon-same:
        isSmallTalk: true
        target: Waar staat het kanon met dezelfde naam?
        english: Where’s the cannon of the same name?
        responses:
          - target: Om de hoek, aan het water.
            meaning: Round the corner, by the water.
          - target: Het is rood, u ziet het direct.
            meaning: It’s red, you’ll see it at once.
  dreupelkot:
    name: ’t Dreupelkot
    scenario: bar
    position: [51.056, 3.7224]
    note: >-
      This tiny riverside bar serves only jenever, in scores of flavours. A “dreupel” is a shot, filled so full that you sip it from the
      counter.
    phrases:
      shot-vanilla-jenever:
        target: Een dreupel met vanille, alstublieft.
        english: A shot of vanilla jenever, please.
        responses:
          - target: De eerste slok drinkt u aan de toog.
            meaning: You take the first sip at the counter.
          - target: Die is zoet en romig.
            meaning: That one’s sweet and creamy.
      which-grain-jenever:
        target: Welke graanjenever is de strafste?
        english: Which grain jenever is the strongest?
        responses:
          - target: Deze, meer dan vijftig graden.
            meaning: This one, over fifty per cent.
          - target: Begin toch maar met een lichtere.
            meaning: Better start with a lighter one.
      which-flavours-make:
        target: Welke smaken maakt u zelf?
        english: Which flavours do you make yourself?
        responses:
          - target: Die in de flessen zonder merk.
            meaning: The ones in the unbranded bottles.
          - target: Probeer die met peper eens.
            meaning: Try the pepper one.
      friend-lager:
        target: Kan mijn vriend hier een pintje krijgen?
        english: Can my friend get a lager here?
        responses:
          - target: Nee, enkel jenever.
            meaning: No, only jenever.
          - target: Daarvoor moet hij hiernaast zijn.
            meaning: He needs next door for that.
  tierenteyn-verlent:
    name: Tierenteyn-Verlent
    kind: Mustard Shop
    scenario: shopping
    position: [51.0558, 3.7222]
    note: >-
      Choose a glass or stoneware jar first, then ask for “mosterd” and watch it ladled from the barrel. It is much hotter than it looks.
      Ask before photographing the old interior, and pack the jar in hold luggage if you are flying.
    phrases:
      small-jar-mustard:
        target: Een klein potje mosterd uit het vat, graag.
        english: A small jar of mustard from the barrel, please.
        responses:
          - target: Een glazen of een stenen potje?
            meaning: A glass or a stoneware jar?
          - target: Ik schep het vers voor u.
            meaning: I’ll ladle it fresh for you.
      refill-stoneware-jar:
        target: Kunt u mijn stenen pot bijvullen?
        english: Can you refill my stoneware jar?
        responses:
          - target: Als hij proper is.
            meaning: If it’s clean.
          - target: Ja, wilt u een nieuwe kurk?
            meaning: Yes, would you like a new cork?
      how-keep-mustard:
        target: Hoe bewaar ik de mosterd onderweg?
        english: How do I keep the mustard while travelling?
        responses:
          - target: Koel en goed dicht.
            meaning: Cool and tightly closed.
          - target: Thuis meteen in de frigo.
            meaning: Straight in the fridge at home.
      made-cellar:
        isSmallTalk: true
        target: Wordt de mosterd hier in de kelder gemaakt?
        english: Is the mustard made here in the cellar?
        responses:
          - target: Ja, onder uw voeten.
            meaning: Yes, under your feet.
          - target: Ja, maar het recept is geheim.
            meaning: Yes, but the recipe’s secret.
  confiserie-temmerman:
    name: Confiserie Temmerman
    kind: Sweet Shop
    scenario: bakery
    position: [51.0577, 3.7243]
    note: >-
      Ask for “neuzekes”, little noses, as Ghent calls its cone-shaped cuberdons. Sweets in this carved house are sold by weight, so order
      in grams and point to the jars rather than reaching. The shop is tiny; wait outside if it is full.
    phrases:
      hundred-grams-cuberdons:
        target: Honderd gram neuzekes, alstublieft.
        english: A hundred grams of cuberdons, please.
        responses:
          - target: De klassieke paarse?
            meaning: The classic purple ones?
          - target: Gemengd mag ook.
            meaning: You can have them mixed too.
      how-long-cuberdons:
        target: Hoe lang blijven cuberdons zacht van binnen?
        english: How long do cuberdons stay soft inside?
        responses:
          - target: Een week of drie.
            meaning: About three weeks.
          - target: Niet lang, daarna versuikeren ze.
            meaning: Not long; then they crystallise.
      what-ghent-mokken:
        target: Wat zijn Gentse mokken?
        english: What are Ghent mokken?
        responses:
          - target: Koekjes met anijs.
            meaning: Aniseed biscuits.
          - target: Harde koekjes, voor bij de koffie.
            meaning: Hard biscuits, to go with coffee.
      chocolate-snowballs-yet:
        target: Zijn de sneeuwballen er al?
        english: Are the chocolate snowballs in yet?
        responses:
          - target: Ja, zolang het koud is.
            meaning: Yes, as long as it’s cold.
          - target: Pas in het najaar.
            meaning: Not until autumn.
  pakhuis:
    name: Pakhuis
    scenario: restaurant
    position: [51.0527, 3.72]
    note: >-
      This brasserie fills a cast-iron warehouse down a lane near the Korenmarkt. Wait at the entrance to be seated, and ask for the
      “galerij” if you want to look down on the room. Oysters are “holle”, rock, or “platte”, native.
    phrases:
      ghent-waterzooi-menu:
        target: Staat er Gentse waterzooi op de kaart?
        english: Is Ghent waterzooi on the menu?
        responses:
          - target: Ja, met kip.
            meaning: Yes, with chicken.
          - target: Dit seizoen niet.
            meaning: Not this season.
      eat-up-gallery:
        target: Kunnen we op de galerij boven eten?
        english: Can we eat up on the gallery?
        responses:
          - target: Ja, volgt u mij.
            meaning: Yes, follow me.
          - target: Die gaat vanavond pas open.
            meaning: It doesn’t open until this evening.
      which-oysters-counter:
        target: Welke oesters hebt u vandaag?
        english: Which oysters do you have today?
        responses:
          - target: Holle oesters uit Zeeland.
            meaning: Rock oysters from Zeeland.
          - target: Verschillende, ik breng u een proefbordje.
            meaning: Several; I’ll bring you a tasting plate.
      shrimp-croquettes-made:
        target: Zijn de garnaalkroketten met grijze garnalen?
        english: Are the shrimp croquettes made with brown shrimps?
        responses:
          - target: Ja, uit de Noordzee.
            meaning: Yes, from the North Sea.
          - target: Natuurlijk, één of twee stuks?
            meaning: Of course. One or two?
