<p>
  People do not read a design from beginning to end. They glance, pick up one thing and decide whether to
  continue. Visual hierarchy means choosing that thing yourself, and what follows it, instead of leaving the
  order to chance.
</p>
<h2>Rank the content before you draw</h2>
<p>
  List everything that must appear and sort it into three levels: what stops a passer-by, what they need in
  order to decide, and what they look for afterwards. On a concert poster the name comes first, then the date
  and venue, then booking details and sponsors. When a client says that everything matters, ask which single
  fact people should remember.
</p>
<h2>Four tools</h2>
<ul>
  <li>
    <strong>Size</strong> is the plainest, provided that the difference is obvious. Setting 18 beside 16 looks
    like an oversight; 32 beside 16 looks like a decision.
  </li>
  <li><strong>Weight</strong> brings a word forward without taking much more room.</li>
  <li><strong>Contrast</strong> draws the eye to whatever differs from its surroundings.</li>
  <li><strong>Space</strong> makes an isolated element important even when it is small.</li>
</ul>
<p>
  One or two tools are usually enough to separate two levels. If a heading fails to stand out, try quietening
  its neighbours before you enlarge it.
</p>
<h2>A draft and its revision</h2>
<img
  src="oud-poster-draft.jpg"
  alt="A draft of the Oud Nights poster with a very small date line"
  width="1200"
  height="900"
/>
<p>
  In this draft the red circle stops you and you read the name, but then the path ends. The date is so small
  and distant that someone could like the poster and walk away without knowing when to come.
</p>
<img src="oud-poster.jpg" alt="The poster with a larger title and date line" width="1200" height="900" />
<p>
  In the revision the title is large enough to answer the circle, and the date has become a step that the eye
  can reach. Nothing was added. Only sizes and spacing changed.
</p>
<h2>When the text is Arabic</h2>
<p>
  Arabic readers start a line on the right, so the top right is the natural entrance to a page of text,
  although a strong image can win attention anywhere. Arabic also has no capitals. Adapt an English design
  that relies on them and a whole level of the hierarchy disappears; replace it with weight, colour or a
  separate heading face. In bilingual work, decide at the outset whether one language leads or both are equal.
</p>
<h2>Test the order</h2>
<p>
  Squint, or apply a strong blur. Whatever remains visible is your real first level, regardless of your
  intention. If it is a sponsor’s logo or an ornament, return to your list. Then view the work from the
  distance at which people will meet it.
</p>
<blockquote><p>When every element raises its voice, none of them is heard.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Photograph a crowded advertisement in your street. List its text and sort it into three levels.</li>
  <li>Redesign it in black and white, with one type family and three sizes.</li>
  <li>
    Show the original to one person for five seconds, and your version to another. Ask each what they
    remember.
  </li>
  <li>Post both versions with the answers, and say whether they match the order you intended.</li>
</ol>
