note: >-
  Say “Dobrý den”, join the queue and point if a name defeats you. Rolls are sold by the piece and bread by the whole, half or quarter loaf.
  A “pekárna” sells bread and buns, while a “cukrárna” sells cream cakes.
sections:
  At the counter:
    who-next:
      speakerRole: staff
      target: Kdo je na řadě?
      english: Who’s next?
      responses:
        - target: Teď já.
          meaning: It’s me now.
        - target: Tahle paní.
          meaning: This lady.
    what:
      speakerRole: staff
      target: Co to bude?
      english: What will it be?
      responses:
        - target: Čtyři housky, prosím.
          meaning: Four plaited rolls, please.
        - target: Ještě si vybírám.
          meaning: I’m still choosing.
    end-queue:
      target: Je tady konec fronty?
      english: Is this the end of the queue?
      responses:
        - target: Ano, jste za mnou.
          meaning: Yes, you’re behind me.
        - target: Ne, fronta je tamhle.
          meaning: No, the queue is over there.
    take-bread-from-shelf:
      target: Můžu si pečivo vzít z regálu?
      english: Can I take the bread from the shelf?
      responses:
        - target: Ano, ale kleštěmi.
          meaning: Yes, but with the tongs.
        - target: Ne, já vám ho podám.
          meaning: No, I’ll get it for you.
    what-still-warm:
      target: Co je ještě teplé?
      english: What’s still warm?
      responses:
        - target: Koláče jsme právě vytáhli z pece.
          meaning: The sweet buns are just out of the oven.
        - target: Všechno je z rána.
          meaning: Everything is from this morning.
    ask-last-in-queue:
      intent: ask_last_in_queue
      target: Kdo je poslední?
      english: Who’s last in the queue?
      responses:
        - target: Já, jste za mnou.
          meaning: I am. You’re behind me.
        - target: Já nečekám, běžte.
          meaning: I’m not waiting. Go ahead.
    ask-filling:
      intent: ask_filling
      target: Čím je to plněné?
      english: What’s it filled with?
      responses:
        - target: Tvarohem.
          meaning: Curd cheese.
        - target: Ořechovou náplní.
          meaning: A nut filling.
        - target: Ničím, je to bez náplně.
          meaning: Nothing, it has no filling.
  Bread:
    five-rolls:
      intent: order_bread_rolls
      target: '{rolls}, prosím.'
      english: '{rolls}, please.'
      slots: {rolls: rolls}
      responses:
        - target: Z bílé mouky, nebo z celozrnné?
          meaning: White or wholemeal?
          answers:
            - target: Z bílé.
              english: White.
            - target: Z celozrnné.
              english: Wholemeal.
        - target: Rohlíky už došly.
          meaning: The rolls have sold out.
    half-loaf:
      target: Půlku chleba, prosím.
      english: Half a loaf, please.
      responses:
        - target: Kmínový, nebo žitný?
          meaning: Caraway or rye?
          answers:
            - target: Kmínový.
              english: Caraway.
            - target: Žitný.
              english: Rye.
        - target: Chcete ho nakrájet?
          meaning: Do you want it sliced?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
    sell-just-quarter-loaf:
      target: Prodáte mi jen čtvrtku?
      english: Would you sell me just a quarter loaf?
      responses:
        - target: Jistě, ze kterého?
          meaning: Certainly, from which one?
          answers:
            - target: Z tohohle.
              english: From this one.
            - target: Z toho tmavého.
              english: From the dark one.
        - target: Nejmíň půlku.
          meaning: A half is the minimum.
    bread-sourdough:
      target: Je ten chleba kváskový?
      english: Is that bread sourdough?
      responses:
        - target: Ano, z žitného kvásku.
          meaning: Yes, from a rye starter.
        - target: Ne, ten je z droždí.
          meaning: No, that one is made with yeast.
    bread-without-caraway:
      target: Máte chleba bez kmínu?
      english: Is there any bread without caraway?
      responses:
        - target: Tenhle světlý.
          meaning: This light one.
        - target: Kmín je ve všech.
          meaning: They all have caraway.
    slice:
      intent: ask_slice_bread
      target: Můžete ho nakrájet?
      english: Could you slice it?
      responses:
        - target: Ano, moment.
          meaning: Yes, one moment.
        - target: Je ještě moc horký.
          meaning: It’s still too hot.
    how-long-keep:
      answerInput: number
      target: Jak dlouho vydrží?
      english: How long does it keep?
      responses:
        - target: V utěrce klidně týden.
          meaning: Easily a week in a tea towel.
        - target: Nejlepší je dnes.
          meaning: It’s best today.
    two-dark-rye-rolls:
      target: Dva dalamánky, prosím.
      english: Two dark rye rolls, please.
      responses:
        - target: Tady jsou. Dál?
          meaning: Here they are. What else?
          answers:
            - target: To je všechno.
              english: That’s all.
            - target: Ještě {rolls}.
              english: '{rolls} as well.'
              slots: {rolls: rolls=2}
        - target: Ty budou až zítra.
          meaning: There won’t be any until tomorrow.
    darker-loaf:
      target: Ten tmavší bochník, prosím.
      english: The darker loaf, please.
      responses:
        - target: Tenhle nahoře?
          meaning: This one at the top?
          answers:
            - target: Ano, ten.
              english: Yes, that one.
            - target: Ne, ten vedle.
              english: No, the one next to it.
        - target: Ten je zamluvený.
          meaning: That one is reserved.
    order-loaf:
      intent: order_loaf
      target: Jeden chleba, prosím.
      english: A loaf of bread, please.
      responses:
        - target: Celý, nebo půlku?
          meaning: Whole or half?
          answers:
            - target: Celý.
              english: Whole.
            - target: Půlku.
              english: Half.
        - target: Už mám jen krájený.
          meaning: I only have sliced left.
    order-croissant:
      intent: order_croissant
      target: Jeden croissant, prosím.
      english: A croissant, please.
      responses:
        - target: Máslový, nebo čokoládový?
          meaning: Butter or chocolate?
          answers:
            - target: Máslový.
              english: Butter.
            - target: Čokoládový.
              english: Chocolate.
        - target: Už nejsou, vezměte si loupák.
          meaning: They’re gone. Have a soft crescent roll.
  Sweet things:
    what-those-round-sweet:
      target: S čím jsou ty koláče?
      english: What’s in those round sweet buns?
      responses:
        - target: S mákem a s tvarohem.
          meaning: Poppy seed and curd cheese.
        - target: Tyhle jsou s povidly.
          meaning: These have plum jam.
    one-doughnut:
      target: Jednu koblihu, prosím.
      english: One doughnut, please.
      responses:
        - target: S marmeládou, nebo s krémem?
          meaning: With jam or custard?
          answers:
            - target: S marmeládou.
              english: With jam.
            - target: S krémem.
              english: With custard.
        - target: Koblihy už nejsou.
          meaning: The doughnuts are gone.
    take-two-poppy-seed:
      target: Vezmu si dvě makové buchty.
      english: I’ll take two poppy-seed buns.
      responses:
        - target: Mám je pocukrovat?
          meaning: Shall I dust them with sugar?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
        - target: Zbyly jen tvarohové.
          meaning: Only curd cheese ones are left.
    many-raisins-plaited-loaf:
      target: Je ve vánočce hodně rozinek?
      english: Are there many raisins in the plaited loaf?
      responses:
        - target: Ano, a taky mandle.
          meaning: Yes, and almonds too.
        - target: Tahle je bez rozinek.
          meaning: This one has no raisins.
    one-caramel-choux-bun:
      target: Jeden větrník, prosím.
      english: One caramel choux bun, please.
      responses:
        - target: Velký, nebo malý?
          meaning: Large or small?
          answers:
            - target: Velký.
              english: Large.
            - target: Malý.
              english: Small.
        - target: Dám vám ho do krabičky.
          meaning: I’ll put it in a box for you.
    what-inside-cream-horn:
      target: Co je v kremroli?
      english: What’s inside the cream horn?
      responses:
        - target: Sníh z bílků.
          meaning: Soft meringue.
        - target: U nás šlehačka.
          meaning: Ours has whipped cream.
    sell-ring-cake-by:
      target: Prodáváte bábovku po kouscích?
      english: Do you sell the ring cake by the slice?
      responses:
        - target: Ano, kolik chcete?
          meaning: Yes, how many do you want?
          answers:
            - target: '{pieces}, prosím.'
              english: '{pieces}, please.'
              slots: {pieces: pieces=2}
            - target: Polovinu, prosím.
              english: Half of it, please.
        - target: Jen vcelku.
          meaning: Only whole.
    what-isn-too-sweet:
      target: Co není moc sladké?
      english: What isn’t too sweet?
      responses:
        - target: Zkuste loupák.
          meaning: Try the soft crescent roll.
        - target: Třeba tvarohový šáteček.
          meaning: Perhaps a curd cheese turnover.
    alcohol-cake:
      target: Je v tom zákusku alkohol?
      english: Is there alcohol in that cake?
      responses:
        - target: Ano, trochu rumu.
          meaning: Yes, a little rum.
        - target: Ne, ten můžou i děti.
          meaning: No, children can have that one.
    two-hundred-grams-small:
      target: Dvacet deka cukroví, prosím.
      english: Two hundred grams of small biscuits, please.
      responses:
        - target: Mám to namíchat?
          meaning: Shall I make it a mixture?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, jen tyhle.
              english: No, just these.
        - target: Cukroví máme jen před Vánoci.
          meaning: We only have those before Christmas.
    what-one-called:
      target: Jak se jmenuje tohle?
      english: What’s this one called?
      responses:
        - target: To je věneček.
          meaning: That’s a věneček, an iced choux ring.
        - target: Laskonka, je s kokosem.
          meaning: Laskonka, a coconut meringue.
    order-cake-slice:
      intent: order_cake_slice
      target: Kousek tamtoho dortu, prosím.
      english: A slice of that cake, please.
      responses:
        - target: Tady, nebo s sebou?
          meaning: For here or to take away?
          answers:
            - target: Tady.
              english: For here.
            - target: S sebou.
              english: To take away.
        - target: Ten prodáváme jen celý.
          meaning: We only sell that one whole.
  Savouries:
    two-open-ham-sandwiches:
      target: Dva chlebíčky se šunkou.
      english: Two open ham sandwiches.
      responses:
        - target: Na talířek, nebo zabalit?
          meaning: On a plate or wrapped?
          answers:
            - target: Na talířek.
              english: On a plate.
            - target: Zabalit, prosím.
              english: Wrapped, please.
        - target: Už jsou jen vajíčkové.
          meaning: There are only egg ones left.
    filled-baguettes:
      intent: ask_sandwiches
      target: Máte obložené bagety?
      english: Have you any filled baguettes?
      responses:
        - target: Se sýrem nebo s kuřetem.
          meaning: With cheese or chicken.
        - target: Ne, ale máme párek v těstě.
          meaning: No, but we have sausage rolls.
    what-those-savoury-scones:
      target: Z čeho jsou ty pagáče?
      english: What are those savoury scones made of?
      responses:
        - target: Jsou škvarkové.
          meaning: They’re made with pork crackling.
        - target: Z brambor a sádla.
          meaning: Potatoes and lard.
    heat-up:
      intent: ask_heat_up
      target: Ohřejete mi to?
      english: Could you heat it up for me?
      responses:
        - target: Ano, za minutku.
          meaning: Yes, it’ll be a minute.
        - target: Nemáme tu troubu.
          meaning: We haven’t an oven here.
    napkin:
      target: Dáte mi k tomu ubrousek?
      english: Could I have a napkin with it?
      responses:
        - target: Máte ho v sáčku.
          meaning: There’s one in your bag.
        - target: Vezměte si u pokladny.
          meaning: Take one by the till.
    takeaway-coffee-too:
      target: Děláte i kávu s sebou?
      english: Do you do takeaway coffee too?
      responses:
        - target: Ano, jakou chcete?
          meaning: Yes, what kind do you want?
          answers:
            - target: Espreso.
              english: An espresso.
            - target: Kávu s mlékem.
              english: A coffee with milk.
        - target: Jen z automatu.
          meaning: Only from the machine.
    packaged-gluten-free-bread:
      dietaryRestriction: coeliac
      target: Máte balené bezlepkové pečivo?
      english: Do you have packaged gluten-free bread?
      responses:
        - target: Tohle je bez lepku a zatavené.
          meaning: This is gluten-free and sealed.
          suitability: unknown
        - target: Všechno tu obsahuje lepek.
          meaning: Everything here contains gluten.
          suitability: unsuitable
        - target: Nevím, musím se podívat na obal.
          meaning: I don’t know. I must check the packet.
          suitability: unknown
  Paying:
    all:
      speakerRole: staff
      target: Bude to všechno?
      english: Will that be all?
      responses:
        - target: Ano, to je všechno.
          meaning: Yes, that’s all.
        - target: Ještě jeden koláč.
          meaning: One more sweet bun.
    want-bag:
      speakerRole: staff
      target: Chcete to do sáčku?
      english: Do you want it in a bag?
      responses:
        - target: Ano, každé zvlášť.
          meaning: Yes, each one separately.
        - target: Ne, sním to hned.
          meaning: No, I’ll eat it now.
    haven-change:
      speakerRole: staff
      target: Nemáte drobné?
      english: Haven’t you any change?
      responses:
        - target: Podívám se.
          meaning: I’ll have a look.
        - target: Mám jen tisícovku.
          meaning: I only have a thousand-crown note.
    price-per-piece:
      target: Je to cena za kus?
      english: Is that the price per piece?
      responses:
        - target: Ano, za jeden.
          meaning: Yes, for one.
        - target: Ne, za deset deka.
          meaning: No, per hundred grams.
    take-cards-small-amount:
      target: Berete karty i při malém nákupu?
      english: Do you take cards for a small purchase?
      responses:
        - target: Bereme, přiložte.
          meaning: We do. Tap your card.
        - target: Až od sta korun.
          meaning: Only from a hundred crowns.
    eat-here:
      target: Můžeme si to sníst tady?
      english: Can we eat it here?
      responses:
        - target: Ano, u toho stolku.
          meaning: Yes, at that little table.
        - target: Jen venku na lavičce.
          meaning: Only outside on the bench.
    what-time-open-morning:
      answerInput: time
      target: V kolik ráno otevíráte?
      english: What time do you open in the morning?
      responses:
        - target: Už v šest.
          meaning: As early as six.
        - target: V sedm, v neděli máme zavřeno.
          meaning: At seven. We’re closed on Sundays.
    put-loaf-aside-tomorrow:
      target: Odložíte mi jeden chleba na zítra?
      english: Could you put a loaf aside for tomorrow?
      responses:
        - target: Ano, na jaké jméno?
          meaning: Yes, in what name?
          answers:
            - target: Na jméno {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Napíšu vám to.
              english: I’ll write it down for you.
        - target: Zítra nepečeme.
          meaning: We aren’t baking tomorrow.
    order-cake-from:
      target: Dá se u vás objednat dort?
      english: Can I order a cake from you?
      responses:
        - target: Ano, tři dny předem.
          meaning: Yes, three days ahead.
        - target: To zkuste v cukrárně.
          meaning: Try the cake shop for that.
    finish-order:
      intent: finish_order
      target: To je všechno, děkuji.
      english: That’s all, thank you.
      responses:
        - target: Osmdesát šest korun, prosím.
          meaning: Eighty-six crowns, please.
        - target: Hotově, nebo kartou?
          meaning: Cash or card?
          answers:
            - target: Hotově.
              english: In cash.
            - target: Kartou.
              english: By card.
