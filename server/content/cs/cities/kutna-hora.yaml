name: Kutná Hora
countryCode: CZ
position: [49.9484, 15.2682]
radiusKm: 9
venues:
  sedlec-ossuary:
    name: Kostnice Sedlec
    englishName: Sedlec Ossuary
    kind: Ossuary
    scenario: museum
    position: [49.9618, 15.2883]
    matchRadiusM: 60
    note: >-
      The bones of tens of thousands of people decorate this cemetery chapel, which is under gradual conservation. Buy a timed ticket first,
      keep quiet and respect the photography ban.
    phrases:
      where-ossuary-tickets-sold:
        target: Kde se kupují lístky do kostnice?
        english: Where are ossuary tickets sold?
        responses:
          - target: V infocentru v Zámecké ulici.
            meaning: At the information centre on Zámecká Street.
          - target: O kus níž, tady je jen kontrola.
            meaning: A little further down. We only check them here.
      restoration-all-bone-pyramids:
        target: Jsou i během opravy vidět všechny pyramidy?
        english: Are all the bone pyramids visible during the restoration?
        responses:
          - target: Jedna je teď rozebraná.
            meaning: One is dismantled at present.
          - target: Většinu výzdoby uvidíte.
            meaning: You’ll see most of the decoration.
      chandelier-contain-every-human:
        isSmallTalk: true
        target: Jsou v lustru opravdu všechny kosti lidského těla?
        english: Does the chandelier really contain every bone in the human body?
        responses:
          - target: Říká se to.
            meaning: So it’s said.
          - target: Prý aspoň jedna od každé.
            meaning: At least one of each, they say.
      who-assembled-coat-arms:
        isSmallTalk: true
        target: Kdo sestavil ten erb z kostí?
        english: Who assembled the coat of arms from bones?
        responses:
          - target: Řezbář František Rint.
            meaning: The woodcarver František Rint.
          - target: Rint, podepsal se tu kostmi.
            meaning: Rint. He signed his name here in bones.
  st-barbara:
    name: Chrám svaté Barbory
    englishName: St Barbara’s Church
    kind: Church
    scenario: place_of_worship
    position: [49.9449, 15.2636]
    matchRadiusM: 70
    note: >-
      Silver miners paid for this Gothic church to their patron saint. Ask about the joint ticket with Sedlec, and do not sightsee during
      Mass.
    phrases:
      ticket-valid-sedlec-too:
        target: Platí vstupenka i v Sedlci?
        english: Is the ticket valid in Sedlec too?
        responses:
          - target: Jen ta společná.
            meaning: Only the joint one.
          - target: Ano, ale do kostnice na určitý čas.
            meaning: Yes, but the ossuary entry is timed.
      where-frescoes-miners:
        target: Kde jsou fresky s havíři?
        english: Where are the frescoes of miners?
        responses:
          - target: V Hašplířské kapli.
            meaning: In the Windlass Men’s Chapel.
          - target: Vpravo, u těch s ražbou mincí.
            meaning: On the right, near those of coin striking.
      may-go-up-gallery:
        target: Můžu na emporu pod klenbu?
        english: May I go up to the gallery under the vault?
        responses:
          - target: Ano, po točitých schodech.
            meaning: Yes, by the spiral stairs.
          - target: V zimě je zavřená.
            meaning: It’s closed in winter.
      why-miner-wear-white:
        isSmallTalk: true
        target: Proč má ten horník bílý plášť?
        english: Why does that miner wear a white smock?
        responses:
          - target: Aby byl v dole vidět.
            meaning: So as to be seen in the mine.
          - target: To je perkytle, pracovní oděv.
            meaning: That’s the perkytle, their working dress.
  sedlec-cathedral:
    name: Katedrála Nanebevzetí Panny Marie
    englishName: Sedlec Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [49.9599, 15.2901]
    matchRadiusM: 70
    note: >-
      Santini rebuilt this Cistercian church in his own Baroque Gothic style. Ask about the joint ticket with the “kostnice”, the ossuary, a
      few minutes away. Take the spiral stair to the loft, and pause your visit if a service begins.
    phrases:
      walk-through-loft-above:
        target: Dá se projít půdou nad klenbou?
        english: Can I walk through the loft above the vault?
        responses:
          - target: Ano, po lávce.
            meaning: Yes, on the walkway.
          - target: Jen nad boční lodí.
            meaning: Only above the side aisle.
      where-santini-spiral-staircase:
        target: Kde je Santiniho točité schodiště?
        english: Where is Santini’s spiral staircase?
        responses:
          - target: V příčné lodi vlevo.
            meaning: In the transept, on the left.
          - target: Půjdete po něm nahoru.
            meaning: You’ll be going up it.
      sedlec-monstrance-display:
        target: Je vystavená sedlecká monstrance?
        english: Is the Sedlec monstrance on display?
        responses:
          - target: Ano, v klenotnici.
            meaning: Yes, in the treasury.
          - target: Zeptejte se kolegyně u oltáře.
            meaning: Ask my colleague by the altar.
      when-sun-fall-high:
        isSmallTalk: true
        target: Kdy slunce dopadá na hlavní oltář?
        english: When does the sun fall on the high altar?
        responses:
          - target: O rovnodennosti.
            meaning: At the equinox.
          - target: V březnu a v září, při západu slunce.
            meaning: In March and September, at sunset.
  italian-court:
    name: Vlašský dvůr
    englishName: Italian Court
    kind: Palace
    scenario: museum
    position: [49.9485, 15.2684]
    matchRadiusM: 50
    note: >-
      The royal mint struck Prague groschen here, and kings stayed upstairs. Say “mincovna” for the mint or “královský palác” for the royal
      rooms, as they may be separate tours. Ask for an English text before the guide sets off.
    phrases:
      royal-chapel-tour:
        target: Je v prohlídce i královská kaple?
        english: Is the royal chapel on the tour?
        responses:
          - target: Ano, i audienční síň.
            meaning: Yes, and the audience hall.
          - target: Jen v té delší.
            meaning: Only on the longer one.
      strike-own-prague-groschen:
        target: Můžu si vyrazit pražský groš?
        english: Can I strike my own Prague groschen?
        responses:
          - target: Ano, v mincovně.
            meaning: Yes, in the mint.
          - target: Ano, za malý příplatek.
            meaning: Yes, for a small extra charge.
      why-called-italian-court:
        isSmallTalk: true
        target: Proč se dvůr jmenuje Vlašský?
        english: Why is it called the Italian Court?
        responses:
          - target: Pracovali tu mincíři z Florencie.
            meaning: Minters from Florence worked here.
          - target: Vlaši je staré slovo pro Italy.
            meaning: Vlaši is an old word for Italians.
      was-decree-kutna-hora:
        isSmallTalk: true
        target: Tady byl podepsán Dekret kutnohorský?
        english: Was the Decree of Kutná Hora signed here?
        responses:
          - target: Ano, Václavem Čtvrtým.
            meaning: Yes, by Wenceslas IV.
          - target: Ano, nahoře to uvidíte na obraze.
            meaning: Yes, you’ll see it in a painting upstairs.
  silver-museum:
    name: České muzeum stříbra
    englishName: Czech Museum of Silver
    scenario: museum
    position: [49.9477, 15.2654]
    matchRadiusM: 50
    note: >-
      From the Hrádek, guides lead groups in white smocks and helmets through a medieval mine. Book ahead, and avoid it if you dislike tight
      spaces.
    phrases:
      which-tour-goes-into:
        target: Který okruh vede do středověkého dolu?
        english: Which tour goes into the medieval mine?
        responses:
          - target: Cesta stříbra.
            meaning: The Silver Trail.
          - target: Ten druhý, trvá hodinu a půl.
            meaning: The second one. It takes ninety minutes.
      how-narrow-narrowest-point:
        target: Jak úzké je nejužší místo?
        english: How narrow is the narrowest point?
        responses:
          - target: Asi čtyřicet centimetrů.
            meaning: About forty centimetres.
          - target: Musíte projít bokem.
            meaning: You have to go through sideways.
      from-what-age-children:
        answerInput: number
        target: Od kolika let smějí děti do dolu?
        english: From what age can children go down the mine?
        responses:
          - target: Až od školního věku.
            meaning: Only from school age.
          - target: Kolik je tomu vašemu?
            meaning: How old is yours?
      was-winding-machine-driven:
        isSmallTalk: true
        target: Poháněli ten těžní stroj koně?
        english: Was that winding machine driven by horses?
        responses:
          - target: Ano, několik párů.
            meaning: Yes, several pairs.
          - target: Ano, říká se mu trejv.
            meaning: Yes, it’s called a trejv.
  gask:
    name: Galerie Středočeského kraje
    englishName: Gallery of the Central Bohemian Region
    scenario: museum
    position: [49.9464, 15.2645]
    matchRadiusM: 80
    note: >-
      Ask for “GASK”, said as one word: the regional gallery fills the long Jesuit College with modern Czech art. Pick up a plan at the
      desk, as the corridors are long and the shows scattered. The statue-lined walk outside leads on to St Barbara’s.
    phrases:
      where-states-mind-display:
        target: Kde začíná expozice Stavy mysli?
        english: Where does the States of Mind display begin?
        responses:
          - target: V prvním patře.
            meaning: On the first floor.
          - target: Expozice se mění, ukážu vám to.
            meaning: The displays change. I’ll show you.
      go-into-gardens-behind:
        target: Můžeme do zahrad za kolejí?
        english: Can we go into the gardens behind the college?
        responses:
          - target: Ano, jsou tam sochy.
            meaning: Yes, there are sculptures there.
          - target: Ano, i bez lístku.
            meaning: Yes, even without a ticket.
      whole-jesuit-college-gallery:
        isSmallTalk: true
        target: Zabírá galerie celou jezuitskou kolej?
        english: Does the gallery fill the whole Jesuit College?
        responses:
          - target: Skoro celou.
            meaning: Nearly all of it.
          - target: Ano, počítejte s dlouhými chodbami.
            meaning: Yes, expect long corridors.
      statues-outside-meant-echo:
        isSmallTalk: true
        target: Mají ty sochy venku připomínat Karlův most?
        english: Are the statues outside meant to echo Charles Bridge?
        responses:
          - target: Ano, to byl záměr.
            meaning: Yes, that was the intention.
          - target: Ano, vytesal je jeden jezuita.
            meaning: Yes, a Jesuit carved them.
  stone-house:
    name: Kamenný dům
    englishName: Stone House
    scenario: museum
    position: [49.9502, 15.2649]
    matchRadiusM: 45
    note: >-
      Look up at the carved gable of this late Gothic merchant’s house before going in. It belongs to the silver museum, so mention it if
      you are also visiting the Hrádek, and ask when the next “prohlídka”, or tour, begins.
    phrases:
      ticket-from-hradek-valid:
        target: Platí tu lístek z Hrádku?
        english: Is a ticket from the Hrádek valid here?
        responses:
          - target: Jen ten kombinovaný.
            meaning: Only the combined one.
          - target: Ne, koupíte ho u mě.
            meaning: No, you buy one from me.
      stonework-collection-cellar:
        target: Je ve sklepě lapidárium?
        english: Is the stonework collection in the cellar?
        responses:
          - target: Ano, gotické kameny z města.
            meaning: Yes, Gothic stones from the town.
          - target: Ano, půjdeme tam nakonec.
            meaning: Yes, we’ll go there last.
      those-adam-eve-gable:
        isSmallTalk: true
        target: Jsou na štítu Adam a Eva?
        english: Are those Adam and Eve on the gable?
        responses:
          - target: Ano, úplně nahoře.
            meaning: Yes, at the very top.
          - target: Ano, a pod nimi Madona.
            meaning: Yes, with the Madonna below them.
      who-had-house-built:
        isSmallTalk: true
        target: Kdo si ten dům nechal postavit?
        english: Who had this house built?
        responses:
          - target: Bohatý měšťan Prokop Kroupa.
            meaning: A rich burgher, Prokop Kroupa.
          - target: Obchodník s rudou.
            meaning: An ore merchant.
  dacicky:
    name: Restaurace Dačický
    scenario: beer_hall
    position: [49.9485, 15.2655]
    matchRadiusM: 40
    note: >-
      This wood-panelled old Bohemian pub serves game and several draught beers. Coach parties fill it at lunch, so book or come late.
    phrases:
      wild-boar-goulash-today:
        target: Máte dnes kančí guláš?
        english: Is the wild boar goulash on today?
        responses:
          - target: Ano, s perníkovým knedlíkem.
            meaning: Yes, with gingerbread dumplings.
          - target: Kančí máme jen se šípkovou.
            meaning: We only have boar with rosehip sauce.
      pour-kutna-hora-beer:
        target: Točíte kutnohorské pivo?
        english: Do you pour Kutná Hora beer?
        responses:
          - target: Ano, dvanáctku.
            meaning: Yes, the twelve-degree.
          - target: Ano, světlé i tmavé.
            meaning: Yes, pale and dark.
      time-lunch-before-mine:
        target: Stihneme oběd před prohlídkou dolu?
        english: Have we time for lunch before the mine tour?
        responses:
          - target: Jestli máte tři čtvrtě hodiny, tak ano.
            meaning: If you have forty-five minutes, yes.
          - target: Teď jen polévku, máme zájezd.
            meaning: Only soup just now. We have a coach party.
      who-was-mikulas-dacicky:
        isSmallTalk: true
        target: Kdo byl Mikuláš Dačický?
        english: Who was Mikuláš Dačický?
        responses:
          - target: Místní kronikář a pijan.
            meaning: A local chronicler and drinker.
          - target: Šlechtic, který měl rád víno.
            meaning: A nobleman fond of his wine.
  main-station:
    name: Kutná Hora hlavní nádraží
    englishName: Kutná Hora Main Station
    scenario: train_station
    position: [49.9622, 15.3003]
    matchRadiusM: 150
    note: >-
      Express trains stop here, nearly four kilometres from the old town. Go straight to the little connecting train for “Kutná Hora město”,
      as it does not linger. For the ossuary, ask for Sedlec, which is walkable.
    phrases:
      railcar-town-station-waiting:
        target: Čeká tu motorák do stanice Kutná Hora město?
        english: Is the railcar to Kutná Hora town station waiting?
        responses:
          - target: Ano, stojí u budovy.
            meaning: Yes, it’s by the building.
          - target: Už odjel, jeďte autobusem.
            meaning: It’s left. Take the bus.
      walk-ossuary-from-here:
        target: Dojdu odsud pěšky ke kostnici?
        english: Can I walk to the ossuary from here?
        responses:
          - target: Ano, za čtvrt hodiny.
            meaning: Yes, in a quarter of an hour.
          - target: Ano, kolem katedrály a doprava.
            meaning: Yes, past the cathedral and right.
      must-change-kolin-prague:
        target: Musím cestou do Prahy přestoupit v Kolíně?
        english: Must I change at Kolín for Prague?
        responses:
          - target: Rychlíkem ne.
            meaning: Not on the express.
          - target: Když pojedete osobním, tak ano.
            meaning: If you take the stopping train, yes.
      which-bus-stops-nearest:
        answerInput: number
        target: Který autobus staví nejblíž Barboře?
        english: Which bus stops nearest St Barbara’s?
        responses:
          - target: Městský, řekněte to řidiči.
            meaning: The town bus. Tell the driver.
          - target: Jeďte do centra a pak pěšky.
            meaning: Go to the centre, then walk.
  kacina:
    name: Zámek Kačina
    englishName: Kačina Chateau
    kind: Palace
    scenario: museum
    position: [49.9818, 15.346]
    matchRadiusM: 200
    note: >-
      The Chotek family’s Empire-style palace also houses the museum of the Czech countryside. Ask which route includes the “knihovna”, the
      round library, before you pay. Buses to town are sparse, so check your return before walking into the park.
    phrases:
      tour-go-round-library:
        target: Vede prohlídka do kruhové knihovny?
        english: Does the tour go to the round library?
        responses:
          - target: Ano, je v bočním křídle.
            meaning: Yes, it’s in the side wing.
          - target: Ta má vlastní okruh.
            meaning: That has its own tour.
      see-choteks-theatre-too:
        target: Uvidíme i divadlo Chotků?
        english: Will we see the Choteks’ theatre too?
        responses:
          - target: Ano, na opačném konci.
            meaning: Yes, at the opposite end.
          - target: Dnes se tam zkouší.
            meaning: There’s a rehearsal there today.
      where-exhibition-czech-country:
        target: Kde je výstava o českém venkově?
        english: Where is the exhibition on Czech country life?
        responses:
          - target: V hlavní budově.
            meaning: In the main building.
          - target: Začíná za pokladnou.
            meaning: It starts beyond the ticket desk.
      where-bus-back-kutna:
        target: Kde staví autobus zpět do Kutné Hory?
        english: Where does the bus back to Kutná Hora stop?
        responses:
          - target: U hlavní silnice.
            meaning: On the main road.
          - target: Na konci aleje, ale jezdí málo.
            meaning: At the end of the avenue, but it’s infrequent.
