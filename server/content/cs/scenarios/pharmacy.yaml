note: Look for a green cross and the word “Lékárna”; even ordinary painkillers are rarely sold in supermarkets. Wait behind the line, say “Dobrý den” and describe the symptom. The counter marked “Volný prodej” or “Bez receptu” needs no prescription, and doses in these replies are only examples.
sections:
  At the counter:
    prescription:
      speakerRole: staff
      target: Máte recept?
      english: Do you have a prescription?
      responses:
        - target: Ano, tady je.
          meaning: Yes, here it is.
        - target: Ne, chci něco bez receptu.
          meaning: No, I want something over the counter.
    is-it-for-you:
      speakerRole: staff
      target: Je to pro vás?
      english: Is it for you?
      responses:
        - target: Ano, pro mě.
          meaning: Yes, for me.
        - target: Ne, pro dítě.
          meaning: No, for a child.
    need-take-queue-number:
      target: Musím si vzít pořadové číslo?
      english: Do I need to take a queue number?
      responses:
        - target: Ano, u vchodu.
          meaning: Yes, by the entrance.
        - target: Ne, pojďte rovnou.
          meaning: No, come straight up.
    medicine-prescription-only:
      target: Je tenhle lék na předpis?
      english: Is this medicine prescription-only?
      responses:
        - target: Ano, musíte k lékaři.
          meaning: Yes, you need to see a doctor.
        - target: Ne, je volně prodejný.
          meaning: No, it’s sold over the counter.
    accept-foreign-prescription:
      target: Přijmete zahraniční recept?
      english: Will you accept a foreign prescription?
      responses:
        - target: Ukažte, podívám se.
          meaning: Show me and I’ll have a look.
        - target: Tenhle ne, potřebujete český.
          meaning: Not this one. You need a Czech one.
    anything-same-active-ingredient:
      target: Máte něco se stejnou účinnou látkou?
      english: Have you anything with the same active ingredient?
      responses:
        - target: Ano, jen se to jinak jmenuje.
          meaning: Yes, it just has a different name.
        - target: U nás se to neprodává.
          meaning: It isn’t sold in this country.
    run-out-daily-medication:
      target: Došly mi léky, které beru denně.
      english: I’ve run out of my daily medication.
      responses:
        - target: Máte od nich krabičku?
          meaning: Do you have the box?
        - target: Předepíšou vám je na pohotovosti.
          meaning: The out-of-hours clinic can prescribe it.
  Symptoms:
    need-something-headache:
      target: Potřebuji něco na bolest hlavy.
      english: I need something for a headache.
      responses:
        - target: Paracetamol, nebo ibuprofen?
          meaning: Paracetamol or ibuprofen?
        - target: Bolí vás často?
          meaning: Do you get them often?
    how-long-has-been:
      speakerRole: staff
      target: Jak dlouho to trvá?
      english: How long has it been going on?
      responses:
        - target: Od včerejška.
          meaning: Since yesterday.
        - target: Skoro týden.
          meaning: Nearly a week.
    sore-throat:
      target: Bolí mě v krku.
      english: I have a sore throat.
      responses:
        - target: Zkuste tyhle pastilky.
          meaning: Try these lozenges.
        - target: Máte i teplotu?
          meaning: Do you have a temperature too?
    cough:
      target: Mám kašel.
      english: I have a cough.
      responses:
        - target: Suchý, nebo vlhký?
          meaning: Dry or chesty?
        - target: Dám vám sirup.
          meaning: I’ll give you a syrup.
    cold-blocked-nose:
      target: Mám rýmu a ucpaný nos.
      english: I have a cold and a blocked nose.
      responses:
        - target: Tenhle sprej, nejdéle týden.
          meaning: This spray, for a week at most.
        - target: Zkuste sprej s mořskou vodou.
          meaning: Try a seawater spray.
    child-has-fever:
      target: Dítě má horečku.
      english: My child has a fever.
      responses:
        - target: Kolik mu je a kolik váží?
          meaning: How old and how heavy is the child?
        - target: S miminkem jděte hned k lékaři.
          meaning: With a baby, go to a doctor at once.
    diarrhoea:
      target: Mám průjem.
      english: I have diarrhoea.
      responses:
        - target: Vezměte si tohle a hodně pijte.
          meaning: Take this and drink plenty.
        - target: Je v tom krev?
          meaning: Is there any blood in it?
    feel-sick:
      target: Je mi špatně od žaludku.
      english: I feel sick.
      responses:
        - target: Zvracíte?
          meaning: Are you vomiting?
        - target: Zkuste tyhle kapky.
          meaning: Try these drops.
    heartburn:
      target: Pálí mě žáha.
      english: I have heartburn.
      responses:
        - target: Tyhle tablety se žvýkají.
          meaning: These tablets are for chewing.
        - target: Bolí vás i na hrudi?
          meaning: Do you have chest pain too?
    something-constipation:
      target: Máte něco na zácpu?
      english: Do you have something for constipation?
      responses:
        - target: Sirup, nebo čípky?
          meaning: Syrup or suppositories?
        - target: Tohle zabere do rána.
          meaning: This will work by morning.
    hay-fever-bothering:
      target: Trápí mě senná rýma.
      english: My hay fever is bothering me.
      responses:
        - target: Chcete tablety, nebo kapky?
          meaning: Do you want tablets or drops?
        - target: Tyhle tablety nezpůsobují ospalost.
          meaning: These tablets don’t cause drowsiness.
    toothache:
      target: Bolí mě zub.
      english: I have toothache.
      responses:
        - target: Tohle pomůže, ale jděte k zubaři.
          meaning: This will help, but see a dentist.
        - target: Máte oteklou tvář?
          meaning: Is your cheek swollen?
    tick-what-remove:
      target: Mám klíště, čím ho vytáhnu?
      english: I have a tick. What do I remove it with?
      responses:
        - target: Touhle pinzetou, pak to vydezinfikujte.
          meaning: With these tweezers. Then disinfect it.
        - target: Když to zčervená, jděte k lékaři.
          meaning: If it turns red, see a doctor.
    rash-very-itchy:
      target: Ta vyrážka hodně svědí.
      english: This rash is very itchy.
      responses:
        - target: Namažte to tímhle gelem.
          meaning: Put this gel on it.
        - target: To by měl vidět lékař.
          meaning: A doctor should see that.
    back-sunburnt:
      target: Mám záda spálená od slunce.
      english: My back is sunburnt.
      responses:
        - target: Pomůže chladivá pěna.
          meaning: A cooling foam will help.
        - target: Máte puchýře?
          meaning: Do you have blisters?
    ankle-swollen:
      target: Mám oteklý kotník.
      english: My ankle is swollen.
      responses:
        - target: Dám vám obinadlo a mast.
          meaning: I’ll give you a bandage and ointment.
        - target: Radši jděte na rentgen.
          meaning: You’d better get an X-ray.
    inflamed-eye:
      target: Mám zánět v oku.
      english: I have an inflamed eye.
      responses:
        - target: Nosíte čočky?
          meaning: Do you wear contact lenses?
        - target: Jestli špatně vidíte, jděte hned k lékaři.
          meaning: If your sight is affected, see a doctor at once.
  Taking medicine:
    taking-other-medicines:
      speakerRole: staff
      target: Berete nějaké další léky?
      english: Are you taking any other medicines?
      responses:
        - target: Ano, tady je seznam.
          meaning: Yes, here’s the list.
        - target: Ne, žádné.
          meaning: No, none.
    allergic-medicine:
      speakerRole: staff
      target: Máte alergii na nějaký lék?
      english: Are you allergic to any medicine?
      responses:
        - target: Ano, na penicilin.
          meaning: Yes, to penicillin.
        - target: O žádné nevím.
          meaning: Not that I know of.
    how-often-should-take:
      target: Jak často to mám brát?
      english: How often should I take it?
      responses:
        - target: Jednou denně.
          meaning: Once a day.
        - target: Napíšu vám to na krabičku.
          meaning: I’ll write it on the box.
    before-after-food:
      target: Před jídlem, nebo po jídle?
      english: Before or after food?
      responses:
        - target: Po jídle.
          meaning: After food.
        - target: Ráno nalačno.
          meaning: In the morning on an empty stomach.
    drive-after-taking:
      target: Můžu po tom řídit?
      english: Can I drive after taking it?
      responses:
        - target: Ano, můžete.
          meaning: Yes, you can.
        - target: Neřiďte, způsobuje to ospalost.
          meaning: Don’t drive. It causes drowsiness.
    may-drink-alcohol:
      target: Smím k tomu pít alkohol?
      english: May I drink alcohol with it?
      responses:
        - target: Ne, vůbec.
          meaning: No, none at all.
        - target: Radši ne.
          meaning: Better not.
    pregnant-take:
      target: Jsem těhotná, můžu to užívat?
      english: I’m pregnant. Can I take this?
      responses:
        - target: Ano, tohle můžete.
          meaning: Yes, you can take this.
        - target: Ne, poraďte se s lékařem.
          meaning: No, consult a doctor.
    need-fridge:
      target: Musí to být v lednici?
      english: Does it need to be in the fridge?
      responses:
        - target: Ano, po otevření.
          meaning: Yes, once opened.
        - target: Ne, stačí pokojová teplota.
          meaning: No, room temperature is fine.
  Other needs:
    blister-plasters:
      target: Náplasti na puchýře, prosím.
      english: Blister plasters, please.
      responses:
        - target: Na patu, nebo na prsty?
          meaning: For the heel or the toes?
        - target: Mám jen obyčejné.
          meaning: I only have ordinary ones.
    looking-tick-repellent:
      target: Hledám repelent proti klíšťatům.
      english: I’m looking for tick repellent.
      responses:
        - target: Tenhle je i na komáry.
          meaning: This one works on mosquitoes too.
        - target: Má být i pro děti?
          meaning: Is it for children too?
    stock-contact-lens-solution:
      target: Máte roztok na kontaktní čočky?
      english: Do you stock contact lens solution?
      responses:
        - target: Ano, i cestovní balení.
          meaning: Yes, in travel size too.
        - target: Zkuste optiku.
          meaning: Try the optician’s.
    need-morning-after-pill:
      target: Potřebuji nouzovou antikoncepci.
      english: I need the morning-after pill.
      responses:
        - target: Před kolika hodinami to bylo?
          meaning: How many hours ago was it?
        - target: Máme ji bez receptu.
          meaning: We sell it without a prescription.
    sanitary-towels-tampons:
      target: Prosím vložky a tampony.
      english: Sanitary towels and tampons, please.
      responses:
        - target: Jakou velikost?
          meaning: What size?
        - target: Jsou v regálu za vámi.
          meaning: They’re on the shelf behind you.
    something-car-sickness:
      target: Máte něco proti nevolnosti v autě?
      english: Is there something for car sickness?
      responses:
        - target: Ano, berte to před cestou.
          meaning: Yes, take it before the journey.
        - target: Pro jaký věk?
          meaning: For what age?
    cheaper-alternative:
      target: Je nějaká levnější varianta?
      english: Is there a cheaper alternative?
      responses:
        - target: Tahle má stejné složení.
          meaning: This one has the same ingredients.
        - target: Jen menší balení.
          meaning: Only a smaller pack.
    receipt-insurer:
      target: Dáte mi doklad pro pojišťovnu?
      english: Could I have a receipt for my insurer?
      responses:
        - target: Ano, i s razítkem.
          meaning: Yes, stamped too.
        - target: Stačí vám účtenka?
          meaning: Is the till receipt enough?
    which-pharmacy-duty-night:
      target: Která lékárna má v noci službu?
      english: Which pharmacy is on duty at night?
      responses:
        - target: Ta v nemocnici.
          meaning: The one at the hospital.
        - target: Adresa je na dveřích.
          meaning: The address is on the door.
