<p>
  A client asks for a logo that is modern and luxurious, with a touch of heritage. You could draw a hundred
  logos that fit, and the client could reject them all. A brief is one page on which you agree about the
  problem before you disagree about the solution. Writing it is your job.
</p>
<h2>Ask what lies behind the request</h2>
<p>
  Clients usually arrive with a solution, and you need the reason for it. A bookseller who asks for a new logo
  may really be troubled that passers-by take her shop for a stationer’s. That fact changes the whole job, and
  you will not hear it by asking for her favourite colour. Start here:
</p>
<ul>
  <li>What happened that made you want this now?</li>
  <li>Whom do you need to reach, and what do they think of you today?</li>
  <li>What should they do after seeing the design?</li>
  <li>Where will they see it, from how far, and next to what?</li>
  <li>Who makes the final decision, and will they attend the presentation?</li>
</ul>
<h2>Turn adjectives into examples</h2>
<p>
  Luxury means gold and ornament to one person, and a single line on white paper to another. Heritage might
  mean Sadu weaving, zellige or the hand-painted signs of Cairo. Ask for three examples the client likes and
  three they dislike, with reasons. Then give each adjective a limit, such as “friendly without being
  childish”.
</p>
<h2>Settle the language early</h2>
<p>
  Is the work in Arabic or in two languages, and which leads? Is the copy in Standard Arabic or a dialect?
  Which numerals, calendar and month names does the audience use? March is Adhar in Damascus and Maris in
  Cairo. Ask for final copy in both languages before you begin, and name a proofreader. A translation that
  arrives on the last day will not fit.
</p>
<h2>Put it on one page</h2>
<p>
  A good brief gives the problem, audience, single message, constraints, deliverables and measure of success.
  Its core fits in a sentence: “Local students should be able to tell, from across the road, that this is a
  bookshop where they can sit and read.” That mentions no colour or typeface, yet rules out many solutions.
</p>
<p>
  Add dates, rounds of revision and what is excluded, then ask for written approval. If the goal changes
  halfway, revise the brief and discuss time and fee before you return to drawing.
</p>
<p>
  Keep the page in front of you and open every meeting with it. It moves the discussion from the tastes of
  those present to the needs of the audience.
</p>
<blockquote>
  <p>A useful brief lets you reject a beautiful idea because it does not solve the problem.</p>
</blockquote>
<h2>Exercise</h2>
<ol>
  <li>Interview the owner of a small business for 15 minutes. Ask the five questions and propose nothing.</li>
  <li>Note every adjective they use, and ask for an example of each.</li>
  <li>Write a brief of at most 150 words, with one measure of success that can be checked.</li>
  <li>Read it back to them, record their corrections and post it with their permission.</li>
</ol>
